import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportRequest } from '@/services/contract/reports';
import type { ChatSession, ShownMessage, Wallet } from '@/services/contract/views';
import { useAmount } from '../credits/amount';
import { BalanceChip } from '../credits/balance-chip';
import { RefusalNotice } from '../credits/refusal-notice';
import { reportSheet } from '../report-sheet';
import { NotLoaded, Placeholder } from '../ui/placeholder';
import { COLUMN, Screen } from '../ui/screen';
import { type SheetOption, useSheet } from '../ui/sheet';
import { MessageList } from './message-list';
import { MessageRow } from './message-row';

interface Props {
  title: string | undefined;
  chat: ChatSession;
  wallet: Wallet;
  /** Apart, so that typing draws nothing else again. */
  composer: ReactNode;
  onBack(): void;
  onCredits(): void;
  onCopy(text: string): void;
  onReport(report: ReportRequest): void;
}

export function ChatView({ title, chat, wallet, composer, onBack, onCredits, onCopy, onReport }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const cost = useAmount()(wallet.costs?.chat);
  const { messages, activity, failure } = chat;
  const canRetry = wallet.online && activity === 'idle';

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
    const question = message.refunded > 0 && canRetry ? questionOf(message) : undefined;
    return (
      <MessageRow
        message={message}
        onMenu={openMenu}
        onCopy={onCopy}
        onRetry={question && (() => chat.retry(question))}
      />
    );
  }

  const isEmpty = messages.items.length === 0;
  return (
    <Screen
      onPage
      title={title ?? t(isEmpty && messages.state === 'ready' ? 'chats.new' : 'tabs.chats')}
      onBack={onBack}
      action={<BalanceChip balance={wallet.balance} onPress={onCredits} />}
    >
      {messages.state !== 'ready' ? (
        <NotLoaded {...messages} />
      ) : isEmpty ? (
        <View className="flex-1 overflow-hidden">
          <Placeholder icon="sparkles" title={t('chats.empty')} hint={t('chat.cost', { cost })} />
        </View>
      ) : (
        <MessageList messages={messages} draw={draw} drawnWith={canRetry} sending={activity === 'sending'} />
      )}
      <View className={`${COLUMN} px-3`}>
        <RefusalNotice failure={failure} kind="chat" wallet={wallet} onCredits={onCredits} />
      </View>
      {composer}
      {sheet}
    </Screen>
  );
}
