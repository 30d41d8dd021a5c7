import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import ConflictChooser from './components/ConflictChooser';
import EditableReport from './components/EditableReport';
import withWalk, { type WalkScreenProps } from './components/withWalk';
import { useReportDraft } from './hooks/useReportDraft';
import { getFailureMessage } from '../../api/errorMessages';
import ActionButton from '../../components/buttons/ActionButton';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import DraftChip from '../../components/status/DraftChip';
import { getReportError, trimReport } from '../../domain/reports/reportEditing';
import { isReportReadOnly } from '../../domain/reports/reportRules';
import { getWalkTitle } from '../../domain/walks/walks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

function ReportEditorScreen({ project, walk }: WalkScreenProps): ReactNode {
  const navigation = useNavigation();
  const { values, status, conflictingReport, updateValues, saveReport } = useReportDraft(
    project,
    walk,
  );
  const isReadOnly = isReportReadOnly(walk);
  const disabledReason = isReadOnly
    ? getFailureMessage('report_read_only')
    : getReportError(values.document);
  const [saveAndClose, isSaving] = useAsyncAction(() => saveReport().then(navigation.goBack));

  return (
    <ScreenFrame>
      <ScreenHeader
        title={walk.report ? 'Edit report' : 'Write report'}
        subtitle={getWalkTitle(walk)}
      >
        <DraftChip status={status} />
      </ScreenHeader>
      {conflictingReport && !isReadOnly ? (
        // The key clears the choices when a further version arrives.
        <ConflictChooser
          key={walk.reportVersion}
          local={trimReport(values.document)}
          remote={conflictingReport}
          onMerge={(document) => updateValues({ document, baseDocument: conflictingReport })}
        />
      ) : (
        <>
          <EditableReport
            document={values.document}
            onChange={(document) => updateValues({ document })}
          />
          <BottomBar hint={disabledReason}>
            <ActionButton
              label="Save"
              isDisabled={disabledReason !== undefined}
              isBusy={isSaving}
              onPress={saveAndClose}
            />
          </BottomBar>
        </>
      )}
    </ScreenFrame>
  );
}

export default withWalk(ReportEditorScreen);
