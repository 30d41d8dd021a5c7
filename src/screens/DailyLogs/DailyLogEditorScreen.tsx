import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import CrewField from './components/CrewField';
import ExistingLogNotice from './components/ExistingLogNotice';
import FieldFrame from './components/FieldFrame';
import MarkerUpdatesCard from './components/MarkerUpdatesCard';
import WeatherField from './components/WeatherField';
import type { DailyLogContent } from '../../api/generated/schema';
import ActionButton from '../../components/buttons/ActionButton';
import DiscardDraftButton from '../../components/buttons/DiscardDraftButton';
import AppIcon from '../../components/content/AppIcon';
import AppText from '../../components/content/AppText';
import LabeledInput from '../../components/forms/LabeledInput';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import withProject from '../../components/layout/withProject';
import PhotoAttachments from '../../components/photos/PhotoAttachments';
import DraftChip from '../../components/status/DraftChip';
import { useServices, useWorkspace } from '../../context/AppContext';
import { buildNewLog } from '../../domain/dailyLogs/dailyLogs';
import { formatDay, formatLocalDate } from '../../domain/dates';
import { getLengthError, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormDraft } from '../../hooks/useFormDraft';
import type { ProjectScreenProps } from '../../navigation/routes';
import { deleteUnsavedPhotos } from '../../sync/unsavedPhotos';
import { spacing } from '../../theme/tokens';

function DailyLogEditorScreen({
  project,
  params,
}: ProjectScreenProps<'DailyLogEditor'>): ReactNode {
  const navigation = useNavigation();
  const { DatePicker, generateId } = useServices();
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const [isImporting, setIsImporting] = useState(false);
  const log = project.dailyLogs.find(({ id }) => id === params.logId);
  const draft = useFormDraft<DailyLogContent>(
    `daily-log/${params.logId ?? project.id}`,
    log ?? buildNewLog(project.dailyLogs, workspace.userId, formatLocalDate(new Date())),
  );
  const { values, status, updateValues, deleteDraft } = draft;
  const { date, weather, crewCount, notes, photoKeys } = values;
  const weatherError = getLengthError(weather, MAX_TITLE_LENGTH);
  const notesError = getLengthError(notes, MAX_TEXT_LENGTH);
  const disabledReason = (weatherError ?? notesError) && 'Shorten the marked text to save.';
  const removalHint =
    params.logId && !log ? 'Someone deleted this log. Saving adds it again.' : null;
  // From Save until the screen has closed, the project already holds the new log itself.
  const isUnsaved = !log && isFocused;

  const [saveLog, isSaving] = useAsyncAction(async () => {
    const content = { date, weather: weather.trim(), crewCount, notes: notes.trim(), photoKeys };
    await workspace.syncEngine.saveOperation({
      type: log ? 'updateDailyLog' : 'createDailyLog',
      projectId: project.id,
      payload: { logId: log?.id ?? generateId(), content },
    });
    navigation.goBack();
    await deleteDraft();
  });

  async function discardDraft(): Promise<void> {
    await deleteDraft();
    await deleteUnsavedPhotos(workspace, photoKeys);
  }

  return (
    <ScreenFrame>
      <ScreenHeader title="Daily log" subtitle={project.name}>
        <DraftChip status={status} />
      </ScreenHeader>
      <ScrollContent>
        {isUnsaved && !isSaving && <ExistingLogNotice project={project} date={date} />}
        <View style={styles.fieldRow}>
          <View style={styles.dateField}>
            <FieldFrame label="Date" icon={<AppIcon name="calendar-outline" />}>
              <DatePicker
                label="Date"
                value={date}
                onChange={(value) => updateValues({ date: value })}
              >
                <AppText>{formatDay(date)}</AppText>
              </DatePicker>
            </FieldFrame>
          </View>
          <View style={styles.crewField}>
            <CrewField value={crewCount} onChange={(value) => updateValues({ crewCount: value })} />
          </View>
        </View>
        <WeatherField
          value={weather}
          error={weatherError}
          onChange={(value) => updateValues({ weather: value })}
        />
        <MarkerUpdatesCard
          events={project.markerEvents}
          date={date}
          notes={notes}
          onChangeNotes={(value) => updateValues({ notes: value })}
        />
        <LabeledInput
          label="Notes"
          placeholder="Work done, delays, deliveries, inspections"
          multiline
          value={notes}
          onChangeText={(value) => updateValues({ notes: value })}
          error={notesError}
        />
        <PhotoAttachments draft={draft} onImportingChange={setIsImporting} />
        {status && <DiscardDraftButton onDiscard={discardDraft} />}
      </ScrollContent>
      <BottomBar hint={disabledReason ?? removalHint}>
        <ActionButton
          label="Save"
          isDisabled={disabledReason !== undefined}
          isBusy={isSaving || isImporting}
          onPress={saveLog}
        />
      </BottomBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  // Wide enough for the iOS control, which cannot shrink.
  dateField: { flexGrow: 1, minWidth: 184 },
  crewField: { flexGrow: 1, flexBasis: 146 },
});

export default withProject(DailyLogEditorScreen);
