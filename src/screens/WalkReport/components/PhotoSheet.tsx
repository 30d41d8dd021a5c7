import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportPhoto, ReportSection } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import AppIcon from '../../../components/content/AppIcon';
import SectionLabel from '../../../components/content/SectionLabel';
import LabeledInput from '../../../components/forms/LabeledInput';
import BottomSheet from '../../../components/layout/BottomSheet';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import PhotoImage from '../../../components/photos/PhotoImage';
import { getLengthError, MAX_TITLE_LENGTH } from '../../../domain/limits';
import {
  getSectionName,
  moveItem,
  movePhoto,
  updateSection,
} from '../../../domain/reports/reportEditing';

interface Props {
  sections: ReportSection[];
  mediaId: string;
  onChange: (sections: ReportSection[]) => void;
  onClose: () => void;
}

export default function PhotoSheet({ sections, mediaId, onChange, onClose }: Props): ReactNode {
  const location = sections
    .flatMap((section) => section.photos.map((photo, index) => ({ section, photo, index })))
    .find(({ photo }) => photo.mediaId === mediaId);
  if (!location) {
    return null;
  }
  const { section, photo, index } = location;
  const { photos } = section;
  const otherSections = sections.filter(({ id }) => id !== section.id);

  function setPhotos(nextPhotos: ReportPhoto[]): void {
    onChange(updateSection(sections, section.id, { photos: nextPhotos }));
  }

  function moveToSection(sectionId: string): void {
    onChange(movePhoto(sections, mediaId, sectionId));
    onClose();
  }

  return (
    <BottomSheet
      title={`Photo ${index + 1} of ${photos.length} in ${getSectionName(section)}`}
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      <LabeledInput
        label="Caption"
        value={photo.caption}
        returnKeyType="done"
        onChangeText={(caption) =>
          setPhotos(photos.map((item) => (item === photo ? { mediaId, caption } : item)))
        }
        error={getLengthError(photo.caption, MAX_TITLE_LENGTH)}
      />
      <PhotoImage mediaId={mediaId} style={styles.photo} />
      {photos.length > 1 && (
        <ButtonRow>
          <ActionButton
            label="Earlier"
            icon="arrow-back"
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => setPhotos(moveItem(photos, index, -1))}
          />
          <ActionButton
            label="Later"
            icon="arrow-forward"
            variant="secondary"
            isDisabled={index === photos.length - 1}
            onPress={() => setPhotos(moveItem(photos, index, 1))}
          />
        </ButtonRow>
      )}
      {otherSections.length > 0 && <SectionLabel title="Move to" />}
      <RowGroup>
        {otherSections.map((otherSection) => (
          <ListRow
            key={otherSection.id}
            title={getSectionName(otherSection)}
            leading={<AppIcon name="return-down-forward" color="textSubtle" />}
            onPress={() => moveToSection(otherSection.id)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 16 / 9 } });
