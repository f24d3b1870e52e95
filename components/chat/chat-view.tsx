import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '@/services/contract/chat';
import type { ReportRequest } from '@/services/contract/reports';
import { useAmount } from '../credits/amount';
import { BalanceChip } from '../credits/balance-chip';
import type { Paying } from '../paid/paid-button';
import { RefusalNotice, UnreachableNotice } from '../paid/refusal-notice';
import { reportSheet } from '../paid/report-sheet';
import type { Listing } from '../ui/loading';
import { NotLoaded, Placeholder } from '../ui/placeholder';
import { COLUMN, Screen } from '../ui/screen';
import { type SheetOption, useSheet } from '../ui/sheet';
import type { Activity } from './composer';
import { MessageList } from './message-list';
import { MessageRow, type ShownMessage } from './message-row';

interface Props {
  title: string | undefined;
  chat: {
    /** Oldest first. */
    messages: Listing<ShownMessage>;
    asking: Paying;
    activity: Activity;
    /** A reply is being written, and the server cannot be reached. */
    unreachable: boolean;
    retry(question: Message): void;
    remove(message: Message): void;
  };
  /** The composer holds the draft itself, so that typing does not draw the messages again. */
  composer: ReactNode;
  onBack(): void;
  onCopy(text: string): void;
  onReport(report: ReportRequest): void;
}

export function ChatView({ title, chat, composer, onBack, onCopy, onReport }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const { messages, asking, activity, unreachable } = chat;
  const cost = useAmount()(asking.cost);
  const canRetry = asking.online && activity === 'idle';

  function openMenu(message: ShownMessage): void {
    const { id, role, state } = message;
    const text = message.growing?.getState() ?? message.text;
    const report = reportSheet(t, (reason) => onReport({ kind: 'reply', targetId: id, reason }));
    const options: SheetOption[] = [];
    if (text) options.push({ label: t('common.copy'), icon: 'copy', run: () => onCopy(text) });
    if (text && role === 'assistant' && state !== 'pending')
      options.push({ label: t('report.action'), icon: 'report', run: () => openSheet(report) });
    if (state !== 'pending')
      options.push({ label: t('common.delete'), icon: 'remove', destructive: true, run: () => chat.remove(message) });
    if (options.length > 0) openSheet({ title: t('chat.options'), options });
  }

  const questionOf = ({ turnId }: ShownMessage): ShownMessage | undefined =>
    messages.items.find((other) => other.turnId === turnId && other.role === 'user');

  function draw(message: ShownMessage): ReactElement {
    const question = message.refunded > 0 ? questionOf(message) : undefined;
    return (
      <MessageRow
        message={message}
        onMenu={openMenu}
        onCopy={onCopy}
        retry={question && { enabled: canRetry, run: () => chat.retry(question) }}
      />
    );
  }

  const isEmpty = messages.items.length === 0;
  return (
    <Screen
      background="page"
      title={title || t(isEmpty && messages.state === 'ready' ? 'chats.new' : 'tabs.chats')}
      onBack={onBack}
      action={<BalanceChip balance={asking.balance} onPress={asking.getCredits} />}
    >
      {messages.state !== 'ready' ? (
        <NotLoaded {...messages} />
      ) : isEmpty ? (
        <View className="flex-1 overflow-hidden">
          <Placeholder icon="sparkles" title={t('chats.empty')} hint={t('chat.cost', { cost })} />
        </View>
      ) : (
        <MessageList
          messages={messages}
          draw={draw}
          redrawWhen={`${canRetry} ${messages.items.length}`}
          sending={activity === 'sending'}
        />
      )}
      <View className={`${COLUMN} px-3`}>
        <RefusalNotice action={asking} />
        {unreachable && asking.online && <UnreachableNotice />}
      </View>
      {composer}
      {sheet}
    </Screen>
  );
}
