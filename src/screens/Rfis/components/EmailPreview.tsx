import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import type { RfiEmailPreview } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import AppText from '../../../components/content/AppText';
import HtmlDocument from '../../../components/content/HtmlDocument';
import ContentCard from '../../../components/layout/ContentCard';
import NoticeCard from '../../../components/status/NoticeCard';
import { spacing } from '../../../theme/tokens';

interface Props {
  preview: UseQueryResult<RfiEmailPreview>;
}

// A WebView without scripts cannot report its height, so it scrolls inside a fixed frame.
const WINDOW_HEIGHT_FRACTION = 0.6;

export default function EmailPreview({ preview }: Props): ReactNode {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  if (preview.isError) {
    return (
      <NoticeCard title="Couldn’t load the preview" message={getErrorMessage(preview.error)}>
        <ActionButton
          label="Try again"
          variant="onTint"
          isBusy={preview.isFetching}
          onPress={preview.refetch}
        />
      </NoticeCard>
    );
  }
  return (
    <ContentCard style={[styles.frame, { height }]}>
      {preview.data ? (
        <>
          <AppText variant="secondary" numberOfLines={3} style={styles.subject}>
            Subject: <AppText variant="secondaryStrong">{preview.data.subject}</AppText>
          </AppText>
          <HtmlDocument label="Email preview" html={preview.data.html} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading the preview" style={styles.spinner} />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, padding: 0 },
  subject: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.medium },
  spinner: { height: '40%' },
});
