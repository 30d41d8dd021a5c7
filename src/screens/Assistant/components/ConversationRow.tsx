import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConversationRecord } from '../../../api/generated/schema';
import IconButton from '../../../components/buttons/IconButton';
import AppIcon from '../../../components/content/AppIcon';
import ListRow from '../../../components/lists/ListRow';
import { formatDayAndTime } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';

interface Props {
  conversation: ConversationRecord;
  onEdit: (conversation: ConversationRecord) => void;
}

export default function ConversationRow({ conversation, onEdit }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, title, mode, updatedAt } = conversation;
  const isAdvanced = mode === 'advanced';
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          title={title}
          subtitle={joinDetails(formatDayAndTime(updatedAt), isAdvanced && 'Advanced')}
          leading={<AppIcon name={isAdvanced ? 'map-outline' : 'chatbubble-outline'} />}
          onPress={() => navigation.navigate('Chat', { conversationId: id })}
        />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Rename or delete ${title}`}
        color="textSubtle"
        onPress={() => onEdit(conversation)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, content: { flex: 1 } });
