import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Message } from '@/services/contract/chat';
import { directionOf } from '@/services/i18n/direction';
import { Markdown } from '../markdown/markdown';
import { OutcomeNotice } from '../paid/outcome';
import { Button, IconButton, Touch } from '../ui/button';
import { Flow } from '../ui/flow';
import { type GrowingText, useLatestText } from '../ui/growing-text';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

export interface ShownMessage extends Message {
  growing?: GrowingText;
}

interface Props {
  message: ShownMessage;
  onMenu(message: ShownMessage): void;
  /** Missing when the reply's question is gone. */
  retry?: { enabled: boolean; run(): void };
  onCopy(text: string): void;
}

function Question({ message, onMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, mode } = message;
  const openMenu = (): void => onMenu(message);
  return (
    <View className="items-end gap-1 py-2">
      {mode && (
        <Text size="footnote" tone="muted" className="px-2">
          {t(`mode.${mode}`)}
        </Text>
      )}
      <Touch
        label={text}
        accessibilityHint={t('chat.options')}
        onPress={openMenu}
        onLongPress={openMenu}
        className="max-w-[85%] rounded-large bg-solid px-4 py-2.5"
      >
        <Flow direction={directionOf(text)}>
          <Text tone="white">{text}</Text>
        </Flow>
      </Touch>
    </View>
  );
}

/** Says how a reply ended, if not well, and what came back. */
function Ending({ message, retry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { state, truncated, refunded } = message;
  if (state === 'pending' || (state === 'done' && !truncated)) return null;
  if (state === 'done' || (state === 'stopped' && refunded === 0)) {
    return (
      <Text size="footnote" tone="muted">
        {t(state === 'done' ? 'outcome.truncated' : 'outcome.stopped')}
      </Text>
    );
  }
  const action = retry && state !== 'blocked' && (
    <Button small guarded icon="retry" label={t('common.retry')} disabled={!retry.enabled} onPress={retry.run} />
  );
  return <OutcomeNotice outcome={message} action={action} />;
}

function GrowingBody({ message, onCopy }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { growing, state } = message;
  const text = useLatestText(growing, message.text);
  if (text) return <Markdown text={text} streaming={state === 'pending'} onCopy={onCopy} />;
  return state === 'pending' ? (
    <View className="items-start py-0.5">
      <Spinner label={t('chat.writing')} />
    </View>
  ) : null;
}

function Reply(props: Props): ReactElement {
  const { t } = useTranslation();
  const { message, onMenu, onCopy } = props;
  const pending = message.state === 'pending';
  return (
    <View className="pt-2">
      {/* Not one element for a screen reader, which gets the same menu from the button below. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={() => onMenu(message)}
        className="gap-2 web:cursor-auto web:outline-none"
      >
        <GrowingBody {...props} />
        <Ending {...props} />
      </Pressable>
      <View className="-mx-3 min-h-11 flex-row">
        {!pending && message.text !== '' && (
          <IconButton quiet icon="copy" label={t('common.copy')} onPress={() => onCopy(message.text)} />
        )}
        {!pending && <IconButton quiet icon="more" label={t('chat.options')} onPress={() => onMenu(message)} />}
      </View>
    </View>
  );
}

export function MessageRow(props: Props): ReactElement {
  return props.message.role === 'user' ? <Question {...props} /> : <Reply {...props} />;
}
