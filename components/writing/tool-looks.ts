import mail from 'lucide-react-native/icons/mail';
import megaphone from 'lucide-react-native/icons/megaphone';
import messages from 'lucide-react-native/icons/messages-square';
import scan from 'lucide-react-native/icons/scan-search';
import wand from 'lucide-react-native/icons/wand-sparkles';
import type { WritingTool } from '@/services/contract/writing.values';
import type { BadgeColour, IconName } from '../ui/icon';

export const TOOL_BADGES: Record<WritingTool, { name: IconName; colour: BadgeColour }> = {
  cover_letter: { name: mail, colour: 'solid' },
  interview: { name: messages, colour: 'solid' },
  post: { name: megaphone, colour: 'violet' },
  humanizer: { name: wand, colour: 'green' },
  detector: { name: scan, colour: 'amber' },
};
