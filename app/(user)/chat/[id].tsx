import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChatView } from '@/components/chat/chat-view';
import { Composer } from '@/components/chat/composer';
import { type Chat, useChat } from '@/contexts/chat/chat';
import { useConversations } from '@/contexts/chat/conversations';
import { useDraft } from '@/contexts/chat/drafts';
import { go } from '@/contexts/navigation';
import { useReport } from '@/contexts/report';
import { copyText } from '@/contexts/toasts';

function ChatComposer({ id, chat }: { id: string; chat: Chat }): ReactElement {
  const { sending, online, clearRefusal } = chat.asking;
  const { draft, change } = useDraft(id, sending?.retryOf ? undefined : sending?.text);
  return (
    <Composer
      draft={draft}
      onChange={(changes) => {
        change(changes);
        clearRefusal();
      }}
      chat={chat}
      available={online && chat.messages.state === 'ready'}
    />
  );
}

export default function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const chat = useChat(id);
  return (
    <ChatView
      key={id}
      title={useConversations().items.find((one) => one.id === id)?.title}
      chat={chat}
      composer={<ChatComposer id={id} chat={chat} />}
      onBack={go.back}
      onCopy={copyText}
      onReport={useReport()}
    />
  );
}
