import { createContext, memo, type ReactElement, useCallback, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/button';
import { Flow } from '../ui/flow';
import { Sideways } from '../ui/sideways';
import { Run, Text } from '../ui/text';
import { highlight } from './highlight';
import type { Rope } from './rope';
import { RopeView } from './rope-view';

export const CopyContext = createContext<(text: string) => void>(() => {});
const LanguageContext = createContext('');

const CodeRun = memo(function CodeRun({ item }: { item: string }): ReactElement {
  // An empty line would have no height.
  const pieces = highlight(item.replace(/(^|\n)$/, '$1 '), useContext(LanguageContext));
  return (
    <Text size="footnote" mono className="web:block">
      {pieces.map(({ text, tone }, index) =>
        tone ? (
          <Run key={index} tone={tone}>
            {text}
          </Run>
        ) : (
          text
        ),
      )}
    </Text>
  );
});

const Header = memo(function Header({ language, onCopy }: { language: string; onCopy(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-b border-line pl-3">
      <Text size="footnote" tone="muted" numberOfLines={1} className="flex-1">
        {language}
      </Text>
      <IconButton icon="copy" label={t('chat.copyCode')} onPress={onCopy} quiet />
    </View>
  );
});

export function CodeBlock({ language, runs }: { language: string; runs: Rope<string> }): ReactElement {
  const copy = useContext(CopyContext);
  // Through a ref, so that the header is not drawn again for each delta.
  const shown = useRef(runs);
  useEffect(() => void (shown.current = runs), [runs]);
  const onCopy = useCallback(() => copy(shown.current.flat(2).join('\n')), [copy]);
  return (
    <Flow direction="ltr" className="overflow-hidden rounded-group bg-well">
      <Header language={language} onCopy={onCopy} />
      <Sideways className="p-3">
        <LanguageContext value={language}>
          <RopeView rope={runs} Item={CodeRun} />
        </LanguageContext>
      </Sideways>
    </Flow>
  );
}
