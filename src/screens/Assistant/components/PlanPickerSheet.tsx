import { type ReactNode, useState } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import TextButton from '../../../components/buttons/TextButton';
import AppText from '../../../components/content/AppText';
import SectionLabel from '../../../components/content/SectionLabel';
import CheckCircle from '../../../components/forms/CheckCircle';
import FieldError from '../../../components/forms/FieldError';
import SearchField from '../../../components/forms/SearchField';
import BottomSheet from '../../../components/layout/BottomSheet';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { type QuestionScope, toggleSheetId } from '../../../domain/assistant/questionScope';
import { MAX_ASSISTANT_SHEET_COUNT } from '../../../domain/limits';
import { sortSheets } from '../../../domain/plans/sheets';
import type { ProjectData } from '../../../domain/projectData';
import { containsAllWords } from '../../../domain/text';
import { useProjectList } from '../../../query/useProjectList';

interface Props {
  project: ProjectData | undefined;
  sheetIds: string[];
  onChange: (fields: Partial<QuestionScope>) => void;
  onClose: () => void;
}

const MIN_SEARCHABLE_SHEET_COUNT = 10;
const LIMIT_MESSAGE = `The assistant reads up to ${MAX_ASSISTANT_SHEET_COUNT} sheets. Uncheck one first.`;

/** Asks for a project, then for its sheets. */
export default function PlanPickerSheet({
  project,
  sheetIds,
  onChange,
  onClose,
}: Props): ReactNode {
  const projects = useProjectList().data?.projects ?? [];
  const [query, setQuery] = useState('');
  const [isLimitShown, setIsLimitShown] = useState(false);

  function changeProject(projectId: string | null): void {
    setQuery('');
    setIsLimitShown(false);
    onChange({ projectId, sheetIds: [] });
  }

  function toggleSheet(sheetId: string): void {
    const nextSheetIds = toggleSheetId(sheetIds, sheetId);
    setIsLimitShown(nextSheetIds === sheetIds);
    onChange({ sheetIds: nextSheetIds });
  }

  if (!project) {
    return (
      <BottomSheet title="Pick a project" onClose={onClose}>
        {projects.length === 0 && <AppText>No projects assigned yet — ask your office.</AppText>}
        <RowGroup>
          {projects.map(({ id, name, siteCity }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={siteCity}
              hasChevron
              onPress={() => changeProject(id)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    );
  }
  const sheets = sortSheets(project.sheets).filter(({ sheetNumber, title }) =>
    containsAllWords(`${sheetNumber} ${title}`, query),
  );
  const footer = (
    <>
      <FieldError message={isLimitShown ? LIMIT_MESSAGE : undefined} />
      <ActionButton label="Done" onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title="Pick plan sheets" onClose={onClose} footer={footer}>
      <RowGroup>
        <ListRow
          title={project.name}
          trailing={<TextButton label="Change" onPress={() => changeProject(null)} />}
        />
      </RowGroup>
      {project.sheets.length >= MIN_SEARCHABLE_SHEET_COUNT && (
        <SearchField placeholder="Search sheets" value={query} onChangeText={setQuery} />
      )}
      <SectionLabel title={`${sheetIds.length} picked · up to ${MAX_ASSISTANT_SHEET_COUNT}`} />
      {sheets.length === 0 && (
        <AppText color="textSubtle">
          {project.sheets.length === 0
            ? 'This job has no plans yet. The assistant can still use its device list.'
            : 'No sheet matches. Try fewer words.'}
        </AppText>
      )}
      <RowGroup>
        {sheets.map(({ id, sheetNumber, title }) => (
          <ListRow
            key={id}
            title={sheetNumber}
            subtitle={title}
            leading={<CheckCircle isChecked={sheetIds.includes(id)} />}
            isChecked={sheetIds.includes(id)}
            onPress={() => toggleSheet(id)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
