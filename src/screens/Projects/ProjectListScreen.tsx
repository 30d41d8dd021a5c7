import { type ReactNode, useState } from 'react';

import ProjectCard from './components/ProjectCard';
import EmptyState from '../../components/EmptyState';
import FirstPullState from '../../components/FirstPullState';
import HomeHeader from '../../components/HomeHeader';
import ListToolbar from '../../components/ListToolbar';
import NoMatchState from '../../components/NoMatchState';
import RecordList from '../../components/RecordList';
import ScreenFrame from '../../components/ScreenFrame';
import SearchField from '../../components/SearchField';
import SyncChip from '../../components/SyncChip';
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
      <HomeHeader title="Projects">
        <SyncChip />
      </HomeHeader>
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
