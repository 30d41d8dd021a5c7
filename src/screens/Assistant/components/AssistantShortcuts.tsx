import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppIcon, { type IconName } from '../../../components/content/AppIcon';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import NoticeCard from '../../../components/status/NoticeCard';
import type { AssistantAvailability } from '../../../query/useAssistant';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { AVAILABILITY_NOTICES } from '../availabilityNotices';

interface Props {
  availability: AssistantAvailability;
}

export default function AssistantShortcuts({ availability }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();

  function renderIcon(name: IconName): ReactNode {
    return (
      <View style={styles.icon}>
        <AppIcon name={name} color="accentText" />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {availability !== 'available' && <NoticeCard {...AVAILABILITY_NOTICES[availability]} />}
      <RowGroup>
        <ListRow
          title="Calculators"
          subtitle="Battery, voltage drop, DIP"
          leading={renderIcon('calculator-outline')}
          hasChevron
          onPress={() => navigation.navigate('Calculators')}
        />
        <ListRow
          title="Company memory"
          subtitle="Standards and AHJ notes"
          leading={renderIcon('bookmark-outline')}
          hasChevron
          onPress={() => navigation.navigate('CompanyMemory')}
        />
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.medium, paddingTop: spacing.tight },
  icon: { padding: 9, borderRadius: radius.input, backgroundColor: colors.accentFill },
}));
