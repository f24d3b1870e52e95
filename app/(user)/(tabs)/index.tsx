import type { ReactElement } from 'react';
import { HomeView, RECENT } from '@/components/home/home-view';
import { toolsFor } from '@/components/home/tools';
import { useRecentChats } from '@/contexts/chat/conversations';
import { useNewChatId } from '@/contexts/chat/drafts';
import { useAccount, useWallet } from '@/contexts/credits/balance';
import { useThumbnail } from '@/contexts/images/files';
import { useGallery } from '@/contexts/images/gallery';
import { go } from '@/contexts/navigation';

export default function Home(): ReactElement {
  return (
    <HomeView
      account={useAccount().value}
      costs={useWallet().costs}
      tools={toolsFor(useNewChatId())}
      chats={useRecentChats(RECENT)}
      images={useGallery().items}
      tiles={{ useThumbnail, onOpen: (id) => go.to(`/images/${id}`) }}
      onOpen={go.to}
      onCredits={go.credits}
    />
  );
}
