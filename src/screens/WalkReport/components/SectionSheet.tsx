import { type ReactNode, useState } from 'react';

import type { ReportSection } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import BottomSheet from '../../../components/layout/BottomSheet';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {
  findAdjacentSection,
  getSectionName,
  moveItem,
  removeSection,
} from '../../../domain/reports/reportEditing';
import { formatCount } from '../../../domain/text';

interface Props {
  sections: ReportSection[];
  section: ReportSection;
  onChange: (sections: ReportSection[]) => void;
  onClose: () => void;
}

export default function SectionSheet({ sections, section, onChange, onClose }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const index = sections.indexOf(section);
  const adjacentSection = findAdjacentSection(sections, section);
  const photoCount = section.photos.length;
  const canRemove = adjacentSection !== undefined || photoCount === 0;
  const removalColor = canRemove ? 'accentText' : 'textSubtle';

  function applyChange(nextSections: ReportSection[]): void {
    onChange(nextSections);
    onClose();
  }

  if (isConfirming) {
    return (
      <BottomSheet title={`Remove “${getSectionName(section)}”?`} onClose={onClose}>
        <AppText>
          Its heading and text are removed.
          {adjacentSection &&
            photoCount > 0 &&
            ` ${formatCount(photoCount, 'photo')} will move to “${getSectionName(adjacentSection)}”.`}
        </AppText>
        <ButtonRow>
          <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
          <ActionButton
            label="Remove"
            onPress={() => applyChange(removeSection(sections, section))}
          />
        </ButtonRow>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={getSectionName(section)} onClose={onClose}>
      <RowGroup>
        {index > 0 && (
          <ListRow
            title="Move up"
            leading={<AppIcon name="arrow-up" />}
            onPress={() => applyChange(moveItem(sections, index, -1))}
          />
        )}
        {index < sections.length - 1 && (
          <ListRow
            title="Move down"
            leading={<AppIcon name="arrow-down" />}
            onPress={() => applyChange(moveItem(sections, index, 1))}
          />
        )}
        <ListRow
          title="Remove section"
          subtitle={canRemove ? undefined : 'Add another section for its photos first.'}
          titleColor={removalColor}
          leading={<AppIcon name="trash-outline" color={removalColor} />}
          onPress={canRemove ? () => setIsConfirming(true) : undefined}
        />
      </RowGroup>
    </BottomSheet>
  );
}
