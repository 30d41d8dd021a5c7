import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import NewConversation from './components/NewConversation';
import StoredConversation from './components/StoredConversation';
import ScreenFrame from '../../components/layout/ScreenFrame';
import type { RootRoutes } from '../../navigation/routes';

export default function ChatScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'Chat'>): ReactNode {
  const { conversationId } = route.params;
  return (
    <ScreenFrame>
      {conversationId ? (
        <StoredConversation
          key={conversationId}
          conversationId={conversationId}
          onStartNew={() => navigation.setParams({ conversationId: undefined })}
        />
      ) : (
        <NewConversation onCreated={(id) => navigation.setParams({ conversationId: id })} />
      )}
    </ScreenFrame>
  );
}
