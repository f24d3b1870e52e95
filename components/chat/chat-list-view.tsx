import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Conversation } from '@/services/contract/chat';
import { Button, IconButton } from '../ui/button';
import { GroupSlice } from '../ui/group';
import { List } from '../ui/list';
import type { Listing } from '../ui/loading';
import { Placeholder } from '../ui/placeholder';
import { Screen } from '../ui/screen';
import { useSheet } from '../ui/sheet';
import { SwipeArea, SwipeRow } from '../ui/swipe-row';
import { ChatRow } from './chat-row';

interface Props {
  chats: Listing<Conversation>;
  onOpen(id: string): void;
  onNew(): void;
  onDelete(id: string): void;
}

export function ChatListView({ chats, onOpen, onNew, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const openMenu = ({ id, title }: Conversation): void =>
    openSheet({
      title,
      options: [{ label: t('common.delete'), icon: 'remove', destructive: true, run: () => onDelete(id) }],
    });

  return (
    <Screen title={t('chats.title')} action={<Button small icon="newChat" label={t('chats.new')} onPress={onNew} />}>
      <SwipeArea>
        <List
          listing={chats}
          keyOf={({ id }) => id}
          estimatedItemSize={63}
          empty={
            <View className="pt-32">
              <Placeholder icon="chat" title={t('chats.empty')} />
            </View>
          }
          draw={(chat, index) => (
            <GroupSlice index={index} count={chats.items.length}>
              <SwipeRow onDelete={() => onDelete(chat.id)}>
                <View className="flex-row items-center">
                  <View className="flex-1">
                    <ChatRow chat={chat} onOpen={onOpen} />
                  </View>
                  <IconButton
                    quiet
                    icon="more"
                    label={t('chats.options', { title: chat.title })}
                    onPress={() => openMenu(chat)}
                  />
                </View>
              </SwipeRow>
            </GroupSlice>
          )}
        />
      </SwipeArea>
      {sheet}
    </Screen>
  );
}
