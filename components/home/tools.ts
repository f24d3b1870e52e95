import type { ParseKeys } from 'i18next';
import clapperboard from 'lucide-react-native/icons/clapperboard';
import compass from 'lucide-react-native/icons/compass';
import type { ActionKind } from '@/services/contract/choices';
import type { BadgeColour, IconName } from '../ui/icon';

export interface Tool {
  /** The tile shows this kind's cost, and hides while the server has that kind switched off. */
  kind: ActionKind;
  /** It opens with something free, so its tile names no cost. */
  free?: boolean;
  title: ParseKeys;
  hint: ParseKeys;
  icon: IconName;
  colour: BadgeColour;
  href: string;
}

/** Home's tiles, in order. */
export const toolsFor = (newChatId: string): Tool[] => [
  {
    kind: 'chat',
    title: 'tabs.chats',
    hint: 'home.chatHint',
    icon: 'chat',
    colour: 'solid',
    href: `/chat/${newChatId}`,
  },
  { kind: 'image', title: 'tabs.image', hint: 'home.imageHint', icon: 'image', colour: 'violet', href: '/image' },
  { kind: 'video', title: 'video.title', hint: 'video.hint', icon: clapperboard, colour: 'rose', href: '/video' },
  { kind: 'writing', title: 'writing.title', hint: 'writing.hint', icon: 'edit', colour: 'green', href: '/writing' },
  {
    kind: 'roadmap',
    free: true,
    title: 'career.title',
    hint: 'career.hint',
    icon: compass,
    colour: 'amber',
    href: '/career',
  },
];
