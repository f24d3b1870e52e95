import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputKeyPressEvent, View } from 'react-native';
import { CHAT_MODES, type ChatMode } from '@/services/contract/choices';
import { CHAT_TEXT, measureText } from '@/services/contract/limits';
import { IconButton, Touch } from '../ui/button';
import { pauseGuardedButtons } from '../ui/double-tap';
import { Counter, Field } from '../ui/field';
import { COLUMN } from '../ui/screen';
import { Sideways } from '../ui/sideways';
import { Text } from '../ui/text';

/** Safari ends a composition before its Enter, which then shows only by this code. */
const INPUT_METHOD_KEY = 229;

/** Only with a keyboard in a browser. On a phone, and in its browser, Return adds a line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as KeyboardEvent;
  const plainEnter = key === 'Enter' && !shiftKey && !isComposing && keyCode !== INPUT_METHOD_KEY;
  return plainEnter && Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches;
}

export type Activity = 'idle' | 'sending' | 'replying';

interface Question {
  text: string;
  mode: ChatMode | null;
}

interface Props {
  draft: Question;
  onChange(changes: Partial<Question>): void;
  chat: { activity: Activity; send(): void; stop(): void };
  /** Online, and the chat is loaded. */
  available: boolean;
}

export function Composer({
  draft: { text, mode },
  onChange,
  chat: { activity, send, stop },
  available,
}: Props): ReactElement {
  const { t } = useTranslation();
  const canSend = available && activity === 'idle' && measureText(text, CHAT_TEXT).fit === 'ok';
  // A reply can end by itself just as a finger comes down on Stop, whose place Send then takes.
  useEffect(() => (activity === 'replying' ? pauseGuardedButtons : undefined), [activity]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    if (canSend) send();
  }

  return (
    <View className={`${COLUMN} pb-2`}>
      <Sideways className="gap-2 px-3">
        {CHAT_MODES.map((one) => (
          <Touch
            key={one}
            role="checkbox"
            aria-checked={one === mode}
            label={t(`mode.${one}`)}
            onPress={() => onChange({ mode: one === mode ? null : one })}
            className="justify-center"
          >
            <View className={`rounded-full px-3.5 py-1.5 ${one === mode ? 'bg-solid' : 'bg-well'}`}>
              <Text size="detail" tone={one === mode ? 'white' : 'ink'}>
                {t(`mode.${one}`)}
              </Text>
            </View>
          </Touch>
        ))}
      </Sideways>
      <Counter text={text} limit={CHAT_TEXT} />
      <View className="mx-3 mt-0.5 flex-row items-end rounded-[24px] border border-line bg-surface px-0.5 web:focus-within:border-tint">
        <Field
          multiline
          label={t('chat.message')}
          placeholder={mode ? t(`modeHint.${mode}`) : t('chat.message')}
          value={text}
          onChangeText={(typed) => onChange({ text: typed })}
          onKeyPress={onKeyPress}
          className="max-h-36 min-h-11 flex-1 px-3.5 py-2.5"
        />
        {activity === 'replying' ? (
          <IconButton prominent guarded icon="stop" label={t('chat.stop')} onPress={stop} disabled={!available} />
        ) : (
          <IconButton
            prominent
            guarded
            icon="send"
            label={t('chat.send')}
            onPress={send}
            busy={activity === 'sending'}
            disabled={!canSend}
          />
        )}
      </View>
    </View>
  );
}
