import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChatView } from '@/components/chat/chat-view';
import { Composer } from '@/components/chat/composer';
import { useReport, useWallet } from '@/contexts/account';
import { useChat, useDraft } from '@/contexts/chat/chat';
import { useConversations } from '@/contexts/chat/conversations';
import { useOnline } from '@/contexts/connectivity';
import { go } from '@/contexts/navigation';
import { copyText } from '@/contexts/toasts';
import type { ChatSession } from '@/services/contract/views';

function ChatComposer({ id, chat }: { id: string; chat: ChatSession }): ReactElement {
  const { draft, change } = useDraft(id);
  return (
    <Composer draft={draft} onChange={change} chat={chat} available={useOnline() && chat.messages.state === 'ready'} />
  );
}

export default function Chat(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const chat = useChat(id);
  return (
    <ChatView
      key={id}
      title={useConversations().items.find((one) => one.id === id)?.title}
      chat={chat}
      wallet={useWallet()}
      composer={<ChatComposer id={id} chat={chat} />}
      onBack={go.back}
      onCredits={go.credits}
      onCopy={copyText}
      onReport={useReport()}
    />
  );
}
