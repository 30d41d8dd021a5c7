import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import NarrationButton from './NarrationButton';
import ToolButton from './ToolButton';
import type { ReportDocument } from '../../../api/generated/schema';
import IconButton from '../../../components/buttons/IconButton';
import AppText from '../../../components/content/AppText';
import LabeledInput from '../../../components/forms/LabeledInput';
import ContentCard from '../../../components/layout/ContentCard';
import { getLengthError, MAX_TEXT_LENGTH } from '../../../domain/limits';
import { getReportTitleError } from '../../../domain/reports/reportEditing';
import { spacing } from '../../../theme/tokens';

interface Props {
  document: ReportDocument;
  onChange: (fields: Partial<ReportDocument>) => void;
}

export default function OverviewFields({ document, onChange }: Props): ReactNode {
  const { title, summary, attentionItems } = document;

  function replaceItem(index: number, replacements: string[]): void {
    onChange({
      attentionItems: attentionItems.flatMap((item, itemIndex) =>
        itemIndex === index ? replacements : item,
      ),
    });
  }

  return (
    <ContentCard style={styles.card}>
      <LabeledInput
        label="Title"
        value={title}
        onChangeText={(text) => onChange({ title: text })}
        error={getReportTitleError(title)}
      />
      <LabeledInput
        label="Summary"
        placeholder="Where the job stands"
        multiline
        value={summary}
        onChangeText={(text) => onChange({ summary: text })}
        error={getLengthError(summary, MAX_TEXT_LENGTH)}
      />
      <NarrationButton />
      <View style={styles.items}>
        <AppText variant="label">Needs attention</AppText>
        {attentionItems.map((item, index) => (
          <View key={index} style={styles.itemRow}>
            <View style={styles.itemField}>
              <LabeledInput
                label={`Attention item ${index + 1}`}
                isLabelHidden
                placeholder="What the PM should act on"
                multiline
                value={item}
                onChangeText={(text) => replaceItem(index, [text])}
                error={getLengthError(item, MAX_TEXT_LENGTH)}
                style={styles.itemInput}
              />
            </View>
            <IconButton
              icon="close"
              color="textSubtle"
              label={`Remove item ${index + 1}`}
              onPress={() => replaceItem(index, [])}
            />
          </View>
        ))}
        <ToolButton
          icon="add"
          text="Add item"
          label="Add item"
          onPress={() => onChange({ attentionItems: [...attentionItems, ''] })}
        />
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.medium },
  items: { gap: spacing.small },
  itemRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.medium },
  itemField: { flex: 1 },
  itemInput: { minHeight: 88 },
});
