import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import BrandFrame from './components/BrandFrame';
import ActionButton from '../../components/buttons/ActionButton';
import AppText from '../../components/content/AppText';
import NoticeCard from '../../components/status/NoticeCard';
import { useSession } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

interface Props {
  /** The session expired, or the biometric lock was not opened. */
  isReturning: boolean;
}

export default function SignInScreen({ isReturning }: Props): ReactNode {
  const [signIn, isSigningIn] = useAsyncAction(
    useSession((state) => state.signIn),
    'Not signed in',
  );
  return (
    <BrandFrame message="Walks, markers and RFIs for fire alarm crews. With or without signal.">
      {isReturning && (
        <NoticeCard title="Sign in again" message="Your unsent work is still on this phone." />
      )}
      <ActionButton label="Sign in with your company" isBusy={isSigningIn} onPress={signIn} />
      <AppText variant="secondary" style={styles.hint}>
        No account? Ask your office to add you.
      </AppText>
    </BrandFrame>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
