import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import BiometricRow from './components/BiometricRow';
import SignOutSheet from './components/SignOutSheet';
import SyncNowRow from './components/SyncNowRow';
import ThemeRow from './components/ThemeRow';
import { useStorageUsage } from './hooks/useStorageUsage';
import type { UserRole } from '../../api/generated/schema';
import AppIcon from '../../components/content/AppIcon';
import AppText from '../../components/content/AppText';
import SectionLabel from '../../components/content/SectionLabel';
import UserAvatar from '../../components/content/UserAvatar';
import CompanyHeader from '../../components/layout/CompanyHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import StatusChip from '../../components/status/StatusChip';
import { useCurrentUser, useServices } from '../../context/AppContext';
import { formatByteCount } from '../../domain/text';

const ROLE_NAMES: Record<UserRole, string> = {
  tech: 'Tech',
  lead: 'Lead',
  pm: 'PM',
  admin: 'Admin',
};

export default function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { appVersion, biometrics } = useServices();
  const user = useCurrentUser();
  const { data: storageUsage } = useStorageUsage();
  const { data: hardware } = useQuery({
    queryKey: ['biometric-hardware'],
    queryFn: () => biometrics.findHardware(),
  });
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <ScreenFrame>
      <CompanyHeader title="Settings" />
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={user.name}
            subtitle={user.email}
            leading={<UserAvatar name={user.name} />}
            trailing={<StatusChip label={ROLE_NAMES[user.role]} />}
          />
        </RowGroup>
        <SectionLabel title="This phone" />
        <RowGroup>
          {hardware && <BiometricRow hardwareName={hardware.name} />}
          <ThemeRow />
        </RowGroup>
        <SectionLabel title="Sync and storage" />
        <RowGroup>
          <SyncNowRow />
          <ListRow
            title="Storage used"
            leading={<AppIcon name="server-outline" />}
            trailing={
              storageUsage && (
                <AppText variant="secondary">{formatByteCount(storageUsage.total)}</AppText>
              )
            }
            hasChevron
            onPress={() => navigation.navigate('Storage')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            title="Sign out"
            titleColor="accentText"
            leading={<AppIcon name="log-out-outline" color="accentText" />}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </RowGroup>
        <AppText variant="secondary" style={styles.version}>
          Redloop {appVersion}
        </AppText>
      </ScrollContent>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
