import type { ReactElement } from 'react';
import { ChatListView } from '@/components/chat/chat-list-view';
import { useConversations } from '@/contexts/chat/conversations';
import { useDeleteConversation } from '@/contexts/chat/deletion';
import { useNewChatId } from '@/contexts/chat/drafts';
import { go } from '@/contexts/navigation';

const openChat = (id: string): void => go.to(`/chat/${id}`);

export default function Chats(): ReactElement {
  const newChatId = useNewChatId();
  return (
    <ChatListView
      chats={useConversations()}
      onOpen={openChat}
      onNew={() => openChat(newChatId)}
      onDelete={useDeleteConversation()}
    />
  );
}
