import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/services/contract/account';
import { useAmount } from '../credits/amount';
import { Group, Row } from '../ui/group';
import { Icon } from '../ui/icon';
import type { useSheet } from '../ui/sheet';
import { Spinner } from '../ui/spinner';

export interface Leaving {
  signOut(): void;
  deleteAccount(): void;
  deleting: boolean;
}

interface Props {
  account: Account | undefined;
  leaving: Leaving;
  openSheet: ReturnType<typeof useSheet>[1];
}

export function LeavingRows({ account, leaving, openSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const amount = useAmount()(account?.balance);
  const confirmDeletion = (): void =>
    openSheet({
      title: t('settings.deleteTitle'),
      hint: t('settings.deleteHint', { amount }),
      options: [{ label: t('settings.deleteConfirm'), icon: 'remove', destructive: true, run: leaving.deleteAccount }],
    });
  return (
    <Group>
      <Row title={t('settings.signOut')} tone="tint" leading={<Icon name="signOut" />} onPress={leaving.signOut} />
      {account && (
        <Row
          title={t('settings.delete')}
          tone="danger"
          leading={leaving.deleting ? <Spinner /> : <Icon name="remove" colour="danger" />}
          onPress={confirmDeletion}
        />
      )}
    </Group>
  );
}
