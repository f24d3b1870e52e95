import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '@/services/contract/errors';
import { useAmount } from '../credits/amount';
import { Button, type ButtonProps } from '../ui/button';

/** What views know of a paid action. */
export interface Paying {
  cost: number | undefined;
  balance: number | undefined;
  online: boolean;
  busy: boolean;
  /** Why the last request was not taken. */
  refusal: { failure: Failure; retryAt?: string } | undefined;
  getCredits(): void;
}

interface Props extends Omit<ButtonProps, 'busy' | 'guarded'> {
  action: Pick<Paying, 'cost' | 'online' | 'busy'>;
}

/** Shows its cost after its label. It cannot be pressed offline, twice, or by the tap that put it there. */
export function PaidButton({ action: { cost, online, busy }, label, disabled, ...button }: Props): ReactElement {
  const priced = useTranslation().t('paid.price', { action: label, cost: useAmount()(cost) });
  return <Button guarded label={priced} busy={busy} disabled={disabled || !online} {...button} />;
}
