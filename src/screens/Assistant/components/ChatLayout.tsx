import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import AvailabilityBar from './AvailabilityBar';
import PlanPickerSheet from './PlanPickerSheet';
import QuestionComposer from './QuestionComposer';
import type { AssistantMode } from '../../../api/generated/schema';
import AppIcon from '../../../components/content/AppIcon';
import SegmentedControl from '../../../components/forms/SegmentedControl';
import ListRow from '../../../components/lists/ListRow';
import ListToolbar from '../../../components/lists/ListToolbar';
import RowGroup from '../../../components/lists/RowGroup';
import { MAX_ASSISTANT_SHEET_COUNT } from '../../../domain/limits';
import { sortSheets } from '../../../domain/plans/sheets';
import type { ProjectData } from '../../../domain/projectData';
import { useAssistantAvailability, useAssistantInvalidation } from '../../../query/useAssistant';
import type { QuestionForm, QuestionRequest } from '../hooks/useQuestionForm';

interface Props {
  form: QuestionForm;
  onAsk: (request: QuestionRequest) => Promise<void>;
  /** Set while an answer streams. */
  onStop?: () => Promise<void>;
  children: ReactNode;
}

/** Puts the mode switch above a conversation and the question field below it. */
export default function ChatLayout({ form, onAsk, onStop, children }: Props): ReactNode {
  const { text, scope, project, updateForm } = form;
  const availability = useAssistantAvailability();
  const { invalidateConversationList } = useAssistantInvalidation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A small phone has no room for both the project row and the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function changeMode(mode: AssistantMode): void {
    Keyboard.dismiss();
    updateForm({ mode });
    setIsPickerOpen(mode === 'advanced' && !project);
  }

  async function sendQuestion(): Promise<void> {
    Keyboard.dismiss();
    if (scope.mode === 'advanced' && !project) {
      setIsPickerOpen(true);
      return;
    }
    await onAsk(form.prepareRequest());
    await form.deleteDraft();
    void invalidateConversationList();
  }

  return (
    <>
      <ListToolbar>
        <SegmentedControl
          label="Mode"
          value={scope.mode}
          onChange={changeMode}
          options={[
            { value: 'standard', label: 'Standard' },
            { value: 'advanced', label: 'Advanced' },
          ]}
        />
        {scope.mode === 'advanced' && !isKeyboardVisible && (
          <RowGroup>
            <ListRow
              title={project?.name ?? 'Pick a project'}
              subtitle={formatSheets(project, scope.sheetIds)}
              leading={<AppIcon name="map-outline" color="accentText" />}
              hasChevron
              isCompact
              onPress={() => setIsPickerOpen(true)}
            />
          </RowGroup>
        )}
      </ListToolbar>
      {children}
      {availability !== 'available' && <AvailabilityBar availability={availability} />}
      <QuestionComposer
        text={text}
        canSend={availability === 'available'}
        onChangeText={(nextText) => updateForm({ text: nextText })}
        onSend={sendQuestion}
        onStop={onStop}
      />
      {isPickerOpen && (
        <PlanPickerSheet
          project={project}
          sheetIds={scope.sheetIds}
          onChange={updateForm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function formatSheets(project: ProjectData | undefined, sheetIds: string[]): string {
  const sheets = sortSheets(project?.sheets.filter(({ id }) => sheetIds.includes(id)) ?? []);
  const sheetNumbers = sheets.map(({ sheetNumber }) => sheetNumber).join(', ');
  return sheetNumbers || `Pick up to ${MAX_ASSISTANT_SHEET_COUNT} sheets`;
}
