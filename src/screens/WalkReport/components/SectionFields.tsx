import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import NarrationButton from './NarrationButton';
import ToolButton from './ToolButton';
import type { ReportSection } from '../../../api/generated/schema';
import IconButton from '../../../components/buttons/IconButton';
import LabeledInput from '../../../components/forms/LabeledInput';
import { getLengthError, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/limits';
import {
  type TextSelection,
  toggleBold,
  toggleBulletList,
} from '../../../domain/reports/markdownFormatting';
import { HEADING_FONT, MIN_TARGET_SIZE, spacing, typography } from '../../../theme/tokens';

interface Props {
  section: ReportSection;
  sectionNumber: number;
  onChange: (fields: Partial<ReportSection>) => void;
  onOpenMenu: () => void;
}

export default function SectionFields({
  section,
  sectionNumber,
  onChange,
  onOpenMenu,
}: Props): ReactNode {
  const selectionRef = useRef<TextSelection>(undefined);

  function applyFormat(formatText: (text: string, selection: TextSelection) => string): void {
    const { length } = section.text;
    onChange({
      text: formatText(section.text, selectionRef.current ?? { start: length, end: length }),
    });
  }

  return (
    <>
      <View style={styles.headingRow}>
        <View style={styles.expanded}>
          <LabeledInput
            label={`Heading of section ${sectionNumber}`}
            isLabelHidden
            placeholder="Heading"
            value={section.heading}
            onChangeText={(heading) => onChange({ heading })}
            error={getLengthError(section.heading, MAX_TITLE_LENGTH)}
            style={styles.headingInput}
          />
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for section ${sectionNumber}`}
          onPress={onOpenMenu}
        />
      </View>
      <LabeledInput
        label={`Text of section ${sectionNumber}`}
        isLabelHidden
        placeholder="What you saw here"
        multiline
        value={section.text}
        onChangeText={(text) => onChange({ text })}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
        error={getLengthError(section.text, MAX_TEXT_LENGTH)}
      />
      <View style={styles.toolbar}>
        <ToolButton label="Bold" text="B" onPress={() => applyFormat(toggleBold)} />
        <ToolButton label="Bullet list" icon="list" onPress={() => applyFormat(toggleBulletList)} />
        <View style={styles.expanded} />
        <NarrationButton section={section} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headingRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: -spacing.small,
    marginVertical: -spacing.tight,
  },
  expanded: { flex: 1 },
  headingInput: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.small,
    borderWidth: 0,
    fontFamily: HEADING_FONT,
    fontSize: typography.heading.fontSize,
  },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
