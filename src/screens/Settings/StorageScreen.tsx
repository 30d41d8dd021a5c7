import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useStorageUsage } from './hooks/useStorageUsage';
import ActionButton from '../../components/buttons/ActionButton';
import AppIcon, { type IconName } from '../../components/content/AppIcon';
import AppText from '../../components/content/AppText';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import LoadingState from '../../components/placeholders/LoadingState';
import { useServices, useWorkspace } from '../../context/AppContext';
import { formatByteCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { FILE_QUERY_NAME } from '../../query/useFileUri';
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
    subtitle: 'Photos and audio, kept until they upload',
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
    void queryClient.resetQueries({ queryKey: [FILE_QUERY_NAME] });
    await refetch();
  }, 'Nothing freed');

  return (
    <ScreenFrame>
      <ScreenHeader
        title="Storage"
        subtitle={usage && `${formatByteCount(usage.total)} on this phone`}
      />
      {!usage && <LoadingState error={error} onRetry={refetch} />}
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
