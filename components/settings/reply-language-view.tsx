import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AUTO_LANGUAGE, REPLY_LANGUAGES } from '@/services/contract/languages';
import { GroupSlice, Row } from '../ui/group';
import { List } from '../ui/list';
import { Placeholder } from '../ui/placeholder';
import { Screen } from '../ui/screen';
import { SearchBox } from '../ui/search-box';

const WHOLE_LIST = { state: 'ready', nextState: 'ready', loadMore() {}, retry() {} } as const;

/** Case, accents, width and spacing do not count in a search. */
const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\s]/gu, '')
    .toLowerCase();

interface Props {
  /** With `autoHint`, for choosing the language of something other than replies. */
  title?: string;
  autoHint?: string;
  chosen: string | undefined;
  onChoose(code: string): void;
  onBack(): void;
}

export function ReplyLanguageView({ title, autoHint, chosen, onChoose, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const auto = { code: AUTO_LANGUAGE, own: t('settings.auto'), english: autoHint ?? t('settings.autoHint') };
  const wanted = fold(search);
  const items = [auto, ...REPLY_LANGUAGES].filter(
    ({ own, english }) => fold(own).includes(wanted) || fold(english).includes(wanted),
  );
  return (
    <Screen title={title ?? t('settings.replyLanguage')} onBack={onBack}>
      <SearchBox label={t('settings.search')} value={search} onChange={setSearch} />
      <List
        listing={{ ...WHOLE_LIST, items }}
        keyOf={({ code }) => code}
        extraData={`${chosen} ${wanted}`}
        estimatedItemSize={63}
        empty={<Placeholder icon="search" title={t('settings.noMatch')} hint={t('settings.noMatchHint')} />}
        draw={({ code, own, english }, index) => (
          <GroupSlice index={index} count={items.length}>
            <Row typed title={own} detail={english} chosen={code === chosen} onPress={() => onChoose(code)} />
          </GroupSlice>
        )}
      />
    </Screen>
  );
}
