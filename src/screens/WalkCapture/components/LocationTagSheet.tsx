import type { ReactNode } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import AppIcon, { type IconName } from '../../../components/content/AppIcon';
import SectionLabel from '../../../components/content/SectionLabel';
import CheckCircle from '../../../components/forms/CheckCircle';
import LabeledInput from '../../../components/forms/LabeledInput';
import BottomSheet from '../../../components/layout/BottomSheet';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { getLengthError, MAX_TITLE_LENGTH } from '../../../domain/limits';
import type { ProjectData } from '../../../domain/projectData';
import { suggestLocationTags } from '../../../domain/walks/walkCapture';
import { useFormDraft } from '../../../hooks/useFormDraft';

interface Props {
  project: ProjectData;
  locationTag: string;
  onChange: (locationTag: string) => void;
  onClose: () => void;
}

export default function LocationTagSheet({
  project,
  locationTag,
  onChange,
  onClose,
}: Props): ReactNode {
  const draft = useFormDraft(`walk-location/${project.id}`, { text: '' });
  const typedTag = draft.values.text.trim();
  const error = getLengthError(typedTag, MAX_TITLE_LENGTH);
  const { recentTags, planTags } = suggestLocationTags(project, typedTag);

  function selectTag(tag: string): void {
    onChange(tag);
    onClose();
    void draft.deleteDraft();
  }

  function submitTypedTag(): void {
    if (typedTag && !error) {
      selectTag(typedTag);
    }
  }

  function renderFooter(): ReactNode {
    if (typedTag) {
      return (
        <ActionButton label="Use this location" isDisabled={!!error} onPress={submitTypedTag} />
      );
    }
    return locationTag ? (
      <ActionButton label="Clear location" variant="secondary" onPress={() => selectTag('')} />
    ) : null;
  }

  function renderTags(title: string, icon: IconName, tags: string[]): ReactNode {
    return (
      tags.length > 0 && (
        <>
          <SectionLabel title={title} />
          <RowGroup>
            {tags.map((tag) => (
              <ListRow
                key={tag}
                title={tag}
                leading={<AppIcon name={icon} size={20} color="textSubtle" />}
                trailing={tag === locationTag && <CheckCircle isChecked />}
                onPress={() => selectTag(tag)}
              />
            ))}
          </RowGroup>
        </>
      )
    );
  }

  return (
    <BottomSheet title="Where are you?" onClose={onClose} footer={renderFooter()}>
      <LabeledInput
        label="Location of the next photos"
        placeholder="Search, or type a new one"
        returnKeyType="done"
        value={draft.values.text}
        error={error}
        onChangeText={(text) => draft.updateValues({ text })}
        onSubmitEditing={submitTypedTag}
      />
      {renderTags('Recent', 'time-outline', recentTags)}
      {renderTags('On the plans', 'location-outline', planTags)}
    </BottomSheet>
  );
}
