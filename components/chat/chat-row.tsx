import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '@/services/contract/chat';
import { shortMoment } from '@/services/i18n/dates';
import { Row } from '../ui/group';

interface Props {
  chat: Conversation;
  onOpen(id: string): void;
}

export function ChatRow({ chat: { id, title, updatedAt }, onOpen }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const moment = shortMoment(updatedAt, i18n.language);
  return <Row typed title={title || t('tabs.chats')} detail={moment} onPress={() => onOpen(id)} />;
}
