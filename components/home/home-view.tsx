import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Account } from '@/services/contract/account';
import type { Conversation } from '@/services/contract/chat';
import type { GeneratedImage } from '@/services/contract/images';
import type { Listing, Wallet } from '@/services/contract/views';
import { ChatRow } from '../chat/chat-list-view';
import { useAmount } from '../credits/amount';
import { BalanceChip } from '../credits/balance-chip';
import { GalleryTile, type TileSource } from '../images/gallery-tile';
import { StyleArt } from '../images/style-art';
import { Button, Touch } from '../ui/button';
import { Group, Row, SectionTitle } from '../ui/group';
import { Badge, Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { NotLoaded } from '../ui/placeholder';
import { Screen, Scrolling } from '../ui/screen';
import { Text } from '../ui/text';

const RECENT = 3;

const CHAT_ART = (
  <View className="h-28 justify-center gap-2 bg-solid px-4">
    <View className="h-7 w-3/5 max-w-28 self-end rounded-full bg-white opacity-40" />
    <View className="w-4/5 max-w-40 flex-row items-center gap-2 rounded-group bg-white p-2.5">
      <Icon name="sparkles" size={20} colour="solid" />
      <View className="flex-1 gap-1.5 opacity-40">
        <View className="h-1.5 rounded-full bg-solid" />
        <View className="h-1.5 w-3/5 rounded-full bg-solid" />
      </View>
    </View>
  </View>
);

const IMAGE_ART = (
  <View className="h-28 flex-row items-center justify-center bg-violet">
    <View className="-mx-1.5 h-16 w-16 -rotate-6 overflow-hidden rounded-group border-2 border-white">
      <StyleArt style="art" />
    </View>
    <View className="-mx-1.5 h-18 w-18 rotate-6 overflow-hidden rounded-group border-2 border-white">
      <StyleArt style="wallpaper" />
    </View>
  </View>
);

function Tile({
  title,
  hint,
  cost,
  art,
  onPress,
}: {
  title: string;
  hint: string;
  cost: string;
  art: ReactNode;
  onPress(): void;
}): ReactElement {
  return (
    <Touch
      label={`${title}, ${hint}, ${cost}`}
      onPress={onPress}
      className="flex-1 overflow-hidden rounded-large bg-surface"
    >
      {art}
      <View className="grow gap-0.5 p-3.5">
        <Text size="heading" strong>
          {title}
        </Text>
        <Text size="detail" tone="muted" className="grow">
          {hint}
        </Text>
        <Text size="footnote" strong tone="tint" className="pt-1">
          {cost}
        </Text>
      </View>
    </Touch>
  );
}

interface Props {
  account: Account | undefined;
  wallet: Wallet;
  chats: Listing<Conversation>;
  images: GeneratedImage[];
  tiles: TileSource;
  onNewChat(): void;
  onOpenChat(id: string): void;
  onChats(): void;
  onImages(): void;
  onCredits(): void;
}

export function HomeView({
  account,
  wallet: { balance, costs },
  chats,
  images,
  tiles,
  onNewChat,
  onOpenChat,
  onChats,
  onImages,
  onCredits,
}: Props): ReactElement {
  const { t } = useTranslation();
  const amountOf = useAmount();
  const isBlank = chats.items.length + images.length === 0;
  const section = (title: string, onPress: () => void): ReactElement => (
    <SectionTitle
      title={title}
      action={
        <Button
          small
          look="plain"
          label={t('common.seeAll')}
          spoken={`${title}: ${t('common.seeAll')}`}
          onPress={onPress}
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
          <View className="flex-row gap-3">
            <Tile
              title={t('tabs.chats')}
              hint={t('home.chatHint')}
              cost={amountOf(costs?.chat)}
              art={CHAT_ART}
              onPress={onNewChat}
            />
            <Tile
              title={t('tabs.image')}
              hint={t('home.imageHint')}
              cost={amountOf(costs?.image)}
              art={IMAGE_ART}
              onPress={onImages}
            />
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
        {chats.items.length > 0 && section(t('home.recentChats'), onChats)}
        <Group>
          {chats.items.slice(0, RECENT).map((chat) => (
            <ChatRow key={chat.id} chat={chat} onOpen={onOpenChat} />
          ))}
        </Group>
        {images.length > 0 && section(t('home.recentImages'), onImages)}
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
