import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionKind } from '@/services/contract/choices';
import type { Failure } from '@/services/contract/errors';
import type { Wallet } from '@/services/contract/views';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

interface Props {
  failure: Failure | undefined;
  kind: ActionKind;
  wallet: Wallet;
  onCredits(): void;
}

/** Why a paid action was not accepted. "Not enough credits" goes away by itself after a top-up. */
export function RefusalNotice({
  failure,
  kind,
  wallet: { balance = 0, costs },
  onCredits,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const short = failure === 'not_enough_credits';
  if (!failure || (short && costs && balance >= costs[kind])) return null;
  const action = short && (
    <Button small label={t(kind === 'image' ? 'image.buyMore' : 'credits.get')} onPress={onCredits} />
  );
  return <Notice title={t(`failure.${failure}`)} icon={short ? 'credits' : undefined} action={action} />;
}
