import { type ReactNode, useEffect, useEffectEvent } from 'react';

import BrandFrame from './components/BrandFrame';
import { MAX_FAILED_PROMPT_COUNT } from '../../auth/lockStore';
import ActionButton from '../../components/buttons/ActionButton';
import NoticeCard from '../../components/status/NoticeCard';
import { useLock, useSession } from '../../context/AppContext';
import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export default function LockScreen(): ReactNode {
  const lock = useLock((state) => state);
  const [promptUnlock, isPrompting] = useAsyncAction(lock.promptUnlock, 'Not unlocked');
  const [signIn, isSigningIn] = useAsyncAction(
    useSession((state) => state.signIn),
    'Not signed in',
  );
  const remainingAttempts = formatCount(
    MAX_FAILED_PROMPT_COUNT - lock.failedPromptCount,
    'attempt',
  );

  const promptOnMount = useEffectEvent(promptUnlock);
  useEffect(() => void promptOnMount(), []);

  return (
    <BrandFrame message="Unlock to get back to your work.">
      {lock.failedPromptCount > 0 && (
        <NoticeCard
          title="Not unlocked"
          message={`${remainingAttempts} left before you need your password.`}
        />
      )}
      <ActionButton label="Unlock" icon="scan" isBusy={isPrompting} onPress={promptUnlock} />
      <ActionButton
        label="Use your password"
        variant="secondary"
        isBusy={isSigningIn}
        onPress={signIn}
      />
    </BrandFrame>
  );
}
