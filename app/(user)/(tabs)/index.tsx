import type { ReactElement } from 'react';
import { HomeView } from '@/components/home/home-view';
import { useAccount, useWallet } from '@/contexts/account';
import { useNewChatId } from '@/contexts/chat/chat';
import { useConversations } from '@/contexts/chat/conversations';
import { useThumbnail } from '@/contexts/images/files';
import { useGallery } from '@/contexts/images/gallery';
import { go } from '@/contexts/navigation';

export default function Home(): ReactElement {
  const newChatId = useNewChatId();
  return (
    <HomeView
      account={useAccount().value}
      wallet={useWallet()}
      chats={useConversations()}
      images={useGallery().items}
      tiles={{ useThumbnail, onOpen: go.result }}
      onNewChat={() => go.chat(newChatId)}
      onOpenChat={go.chat}
      onChats={go.chats}
      onImages={go.imageForm}
      onCredits={go.credits}
    />
  );
}
