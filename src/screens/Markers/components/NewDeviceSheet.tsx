import type { ReactNode } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import LabeledInput from '../../../components/forms/LabeledInput';
import BottomSheet from '../../../components/layout/BottomSheet';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { getLengthError, MAX_TITLE_LENGTH } from '../../../domain/limits';
import { getNewLabelError } from '../../../domain/markers/markerValidation';
import type { ProjectData } from '../../../domain/projectData';
import { showSuccessNotice } from '../../../hooks/notices';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useValidation } from '../../../hooks/useValidation';
import type { SheetPosition } from '../../../navigation/routes';

interface Props {
  project: ProjectData;
  position: SheetPosition;
  onClose: () => void;
}

const FIELDS = [
  { name: 'label', label: 'Label', placeholder: 'As on the plan', autoCapitalize: 'characters' },
  {
    name: 'deviceType',
    label: 'Device type',
    placeholder: 'Optional',
    autoCapitalize: 'sentences',
  },
  { name: 'location', label: 'Room', placeholder: 'Optional', autoCapitalize: 'sentences' },
  { name: 'circuit', label: 'Circuit', placeholder: 'Optional', autoCapitalize: 'characters' },
] as const;

const EMPTY_DEVICE = { label: '', deviceType: '', location: '', circuit: '' };

export default function NewDeviceSheet({ project, position, onClose }: Props): ReactNode {
  const { generateId } = useServices();
  const { syncEngine } = useWorkspace();
  const { values, updateValues, deleteDraft } = useFormDraft(
    `new-device/${project.id}`,
    EMPTY_DEVICE,
  );
  const [validateForm, areErrorsShown] = useValidation(
    FIELDS.every(({ name }) => !getFieldError(name)),
  );

  function getFieldError(name: keyof typeof EMPTY_DEVICE): string | undefined {
    return name === 'label'
      ? getNewLabelError(values.label, project.markers)
      : getLengthError(values[name], MAX_TITLE_LENGTH);
  }

  const [saveDevice, isSaving] = useAsyncAction(async () => {
    if (!validateForm()) {
      return;
    }
    const payload = {
      ...position,
      id: generateId(),
      label: values.label.trim(),
      deviceType: values.deviceType.trim(),
      location: values.location.trim(),
      circuit: values.circuit.trim(),
    };
    await syncEngine.saveOperation({ type: 'addMarker', projectId: project.id, payload });
    onClose();
    showSuccessNotice(`${payload.label} added`);
    await deleteDraft();
  });

  return (
    <BottomSheet
      title="New device"
      onClose={onClose}
      footer={<ActionButton label="Save device" isBusy={isSaving} onPress={saveDevice} />}
    >
      {FIELDS.map(({ name, ...inputProps }) => (
        <LabeledInput
          key={name}
          {...inputProps}
          autoFocus={name === 'label'}
          autoCorrect={false}
          value={values[name]}
          onChangeText={(text) => updateValues({ [name]: text })}
          error={areErrorsShown ? getFieldError(name) : undefined}
        />
      ))}
    </BottomSheet>
  );
}
