import type { ReactElement } from 'react';
import { ChatListView } from '@/components/chat/chat-list-view';
import { useNewChatId } from '@/contexts/chat/chat';
import { useConversations, useDeleteConversation } from '@/contexts/chat/conversations';
import { go } from '@/contexts/navigation';

export default function Chats(): ReactElement {
  const newChatId = useNewChatId();
  return (
    <ChatListView
      chats={useConversations()}
      onOpen={go.chat}
      onNew={() => go.chat(newChatId)}
      onDelete={useDeleteConversation()}
    />
  );
}
