import type { ComponentProps, ReactNode } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import FieldError from '../../../components/forms/FieldError';
import NoticeCard from '../../../components/status/NoticeCard';
import { useRequestAction } from '../hooks/useRequestAction';

interface Props extends Omit<ComponentProps<typeof NoticeCard>, 'children'> {
  onRetry: () => Promise<unknown>;
}

export default function RetryNotice({ onRetry, ...noticeProps }: Props): ReactNode {
  const [retryRequest, isRetrying, retryError] = useRequestAction(onRetry);
  return (
    <NoticeCard {...noticeProps}>
      <FieldError message={retryError} />
      <ActionButton
        label="Try again"
        icon="refresh"
        variant="onTint"
        isBusy={isRetrying}
        onPress={retryRequest}
      />
    </NoticeCard>
  );
}
