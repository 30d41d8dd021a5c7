import { type ReactNode, useState } from 'react';

import ProjectCard from './components/ProjectCard';
import SearchField from '../../components/forms/SearchField';
import CompanyHeader from '../../components/layout/CompanyHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ListToolbar from '../../components/lists/ListToolbar';
import RecordList from '../../components/lists/RecordList';
import EmptyState from '../../components/placeholders/EmptyState';
import FirstPullState from '../../components/placeholders/FirstPullState';
import NoMatchState from '../../components/placeholders/NoMatchState';
import SyncChip from '../../components/status/SyncChip';
import { containsAllWords } from '../../domain/text';
import { useProjectList } from '../../query/useProjectList';

export default function ProjectListScreen(): ReactNode {
  const { data: projectList, isPending } = useProjectList();
  const [query, setQuery] = useState('');
  const emptyState = projectList?.projects.length ? (
    <NoMatchState query={query} />
  ) : (
    <EmptyState
      icon="business-outline"
      title="No projects"
      message="No projects assigned yet — ask your office."
    />
  );
  return (
    <ScreenFrame>
      <CompanyHeader title="Projects">
        <SyncChip />
      </CompanyHeader>
      <ListToolbar>
        <SearchField placeholder="Search projects" value={query} onChangeText={setQuery} />
      </ListToolbar>
      {projectList ? (
        <RecordList
          data={projectList.projects.filter(({ name, siteCity }) =>
            containsAllWords(`${name} ${siteCity}`, query),
          )}
          renderItem={({ item }) => <ProjectCard listedSummary={item} />}
          ListEmptyComponent={emptyState}
        />
      ) : (
        <FirstPullState isReadingFile={isPending} />
      )}
    </ScreenFrame>
  );
}
