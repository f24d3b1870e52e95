import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Account } from '@/services/contract/account';
import { REPLY_LANGUAGES } from '@/services/contract/languages';
import { APP_LANGUAGES, type LanguageChoice } from '@/services/i18n';
import { useAmount } from '../credits/amount';
import { Footnote, Group, Row } from '../ui/group';
import { Badge, Icon } from '../ui/icon';
import type { Loaded } from '../ui/loading';
import { NotLoaded } from '../ui/placeholder';
import { Screen, Scrolling } from '../ui/screen';
import { useSheet } from '../ui/sheet';
import { type Leaving, LeavingRows } from './leaving-rows';

interface Props {
  account: Loaded<Account>;
  language: LanguageChoice;
  privacyPolicyUrl: string | null | undefined;
  leaving: Leaving;
  onLanguage(choice: LanguageChoice): void;
  onReplyLanguage(): void;
  onCredits(): void;
}

export function SettingsView({
  account,
  language,
  privacyPolicyUrl,
  leaving,
  onLanguage,
  onReplyLanguage,
  onCredits,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const { value: user } = account;
  const amount = useAmount()(user?.balance);
  const names = { device: t('settings.device'), ...APP_LANGUAGES };
  const replyLanguage = REPLY_LANGUAGES.find(({ code }) => code === user?.replyLanguage)?.own ?? t('settings.auto');

  const chooseLanguage = (): void =>
    openSheet({
      title: t('settings.appLanguage'),
      options: Object.entries(names).map(([choice, label]) => ({
        label,
        chosen: choice === language,
        run: () => onLanguage(choice as LanguageChoice),
      })),
    });

  return (
    <Screen title={t('tabs.settings')}>
      <Scrolling>
        <View className="gap-6">
          <NotLoaded {...account} />
          {user && (
            <Group>
              <Row
                typed
                title={user.displayName || (user.email ?? '')}
                detail={user.email ?? undefined}
                leading={
                  <View className="my-1 h-12 w-12 items-center justify-center rounded-full bg-wash">
                    <Icon name="user" size={26} />
                  </View>
                }
              />
              <Row
                title={t('credits.title')}
                value={amount}
                leading={<Badge name="credits" colour="amber" />}
                onPress={onCredits}
              />
            </Group>
          )}
          <View>
            <Group>
              <Row
                title={t('settings.appLanguage')}
                value={names[language]}
                leading={<Badge name="globe" colour="solid" />}
                onPress={chooseLanguage}
              />
              {user && (
                <Row
                  title={t('settings.replyLanguage')}
                  value={replyLanguage}
                  leading={<Badge name="languages" colour="violet" />}
                  onPress={onReplyLanguage}
                />
              )}
            </Group>
            <Footnote>{t('settings.replyHint')}</Footnote>
          </View>
          {privacyPolicyUrl && (
            <Group>
              <Row
                title={t('common.privacy')}
                value=""
                href={privacyPolicyUrl}
                leading={<Badge name="privacy" colour="green" />}
              />
            </Group>
          )}
          <LeavingRows account={user} leaving={leaving} openSheet={openSheet} />
        </View>
      </Scrolling>
      {sheet}
    </Screen>
  );
}
