import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import CheckCircle from '../../../components/forms/CheckCircle';
import type { ReportPart } from '../../../domain/reports/reportConflicts';
import { formatCount, joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';

interface Props {
  title: string;
  part: ReportPart | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

export default function VersionOption({ title, part, isSelected, onSelect }: Props): ReactNode {
  const text = part ? part.text || 'No text' : 'Leaves out this section';
  const photos = part?.photos ?? [];
  const photoDetails = joinDetails(
    photos.length > 0 && formatCount(photos.length, 'photo'),
    ...photos.map(({ caption }) => caption),
  );
  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      label={joinDetails(title, part?.heading, text, photoDetails)}
      onPress={onSelect}
      style={styles.option}
    >
      <CheckCircle isChecked={isSelected} />
      <View style={styles.text}>
        <AppText variant="secondaryStrong" color="textSubtle">
          {title}
        </AppText>
        {part?.heading ? <AppText variant="bodyStrong">{part.heading}</AppText> : null}
        <AppText color={part?.text ? 'text' : 'textSubtle'}>{text}</AppText>
        {photoDetails !== '' && <AppText variant="secondary">{photoDetails}</AppText>}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', gap: spacing.medium, padding: spacing.medium },
  text: { flex: 1, gap: 2, paddingTop: spacing.tight },
});
