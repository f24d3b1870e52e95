import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Account, ServerConfig } from '@/services/contract/account';
import type { Conversation } from '@/services/contract/chat';
import type { GeneratedImage } from '@/services/contract/images';
import { ChatRow } from '../chat/chat-row';
import { BalanceChip } from '../credits/balance-chip';
import { GalleryTile, type TileSource } from '../images/gallery-tile';
import { Button } from '../ui/button';
import { Group, Row, SectionTitle } from '../ui/group';
import { Badge } from '../ui/icon';
import type { Listing } from '../ui/loading';
import { Notice } from '../ui/notice';
import { NotLoaded } from '../ui/placeholder';
import { Screen, Scrolling } from '../ui/screen';
import { ToolTile } from './tool-tile';
import type { Tool } from './tools';

export const RECENT = 3;

interface Props {
  account: Account | undefined;
  costs: ServerConfig['costs'] | undefined;
  tools: Tool[];
  /** The most recent. */
  chats: Listing<Conversation>;
  images: GeneratedImage[];
  tiles: TileSource;
  onOpen(href: string): void;
  onCredits(): void;
}

export function HomeView({ account, costs, tools, chats, images, tiles, onOpen, onCredits }: Props): ReactElement {
  const { t } = useTranslation();
  const balance = account?.balance;
  const offered = tools.filter(({ kind }) => !costs || kind in costs);
  const isBlank = chats.items.length + images.length === 0;
  const section = (title: string, href: string): ReactElement => (
    <SectionTitle
      title={title}
      action={
        <Button
          small
          look="plain"
          label={t('common.seeAll')}
          spoken={`${title}: ${t('common.seeAll')}`}
          onPress={() => onOpen(href)}
          className="-mx-4"
        />
      }
    />
  );
  return (
    <Screen title={t('tabs.home')} action={<BalanceChip balance={balance} onPress={onCredits} />}>
      <Scrolling>
        <View className="gap-4">
          {account?.welcomeWithheld && balance === 0 && isBlank && (
            <Notice
              calm
              title={t('credits.withheld')}
              action={<Button small label={t('credits.get')} onPress={onCredits} />}
            />
          )}
          <View className="flex-row flex-wrap gap-3">
            {offered.map((tool) => (
              <ToolTile key={tool.title} tool={tool} cost={costs?.[tool.kind]} onPress={() => onOpen(tool.href)} />
            ))}
          </View>
          {isBlank && chats.state === 'ready' && (
            <Group>
              <Row
                title={t('home.promise')}
                detail={t('home.promiseHint')}
                leading={<Badge name="refund" colour="green" />}
              />
            </Group>
          )}
        </View>
        <NotLoaded {...chats} />
        {chats.items.length > 0 && section(t('home.recentChats'), '/chats')}
        <Group>
          {chats.items.map((chat) => (
            <ChatRow key={chat.id} chat={chat} onOpen={(id) => onOpen(`/chat/${id}`)} />
          ))}
        </Group>
        {images.length > 0 && section(t('home.recentImages'), '/image')}
        <View className="flex-row">
          {images.slice(0, RECENT).map((image) => (
            <View key={image.id} className="w-1/3">
              <GalleryTile image={image} {...tiles} />
            </View>
          ))}
        </View>
      </Scrolling>
    </Screen>
  );
}
