import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useStorageUsage } from './hooks/useStorageUsage';
import ActionButton from '../../components/ActionButton';
import AppIcon, { type IconName } from '../../components/AppIcon';
import AppText from '../../components/AppText';
import BottomBar from '../../components/BottomBar';
import ErrorState from '../../components/ErrorState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScreenFrame from '../../components/ScreenFrame';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SkeletonList from '../../components/SkeletonList';
import { useServices, useWorkspace } from '../../context/AppContext';
import { formatByteCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteUploadedFiles, type StorageUsage } from '../../sync/storageUsage';

const CATEGORIES: { key: keyof StorageUsage; icon: IconName; title: string; subtitle: string }[] = [
  {
    key: 'projects',
    icon: 'map-outline',
    title: 'Projects and plans',
    subtitle: 'Kept so that they open without signal',
  },
  {
    key: 'localOnlyMedia',
    icon: 'phone-portrait-outline',
    title: 'Only on this phone',
    subtitle: 'Photos and audio that are never removed',
  },
  {
    key: 'uploadedMedia',
    icon: 'cloud-done-outline',
    title: 'Already uploaded',
    subtitle: 'Photos and audio that download again when you open them',
  },
];

export default function StorageScreen(): ReactNode {
  const { fileStore } = useServices();
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const { data: usage, error, refetch } = useStorageUsage();

  const [freeStorage, isFreeing] = useAsyncAction(async () => {
    await deleteUploadedFiles(fileStore, workspace);
    // These queries hold URIs of the deleted files.
    void queryClient.resetQueries({ queryKey: ['files'] });
    await refetch();
  }, 'Nothing freed');

  return (
    <ScreenFrame>
      <ScreenHeader
        title="Storage"
        subtitle={usage && `${formatByteCount(usage.total)} on this phone`}
      />
      {!usage && (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />)}
      {usage && (
        <>
          <ScrollContent>
            <RowGroup>
              {CATEGORIES.map(({ key, icon, title, subtitle }) => (
                <ListRow
                  key={key}
                  title={title}
                  subtitle={subtitle}
                  leading={<AppIcon name={icon} />}
                  trailing={<AppText variant="heading">{formatByteCount(usage[key])}</AppText>}
                />
              ))}
            </RowGroup>
          </ScrollContent>
          <BottomBar
            hint={usage.uploadedMedia === 0 ? 'There is nothing to free right now.' : null}
          >
            <ActionButton
              label="Free up space"
              isDisabled={usage.uploadedMedia === 0}
              isBusy={isFreeing}
              onPress={freeStorage}
            />
          </BottomBar>
        </>
      )}
    </ScreenFrame>
  );
}
