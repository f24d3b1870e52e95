import { useTranslation } from 'react-i18next';

/** Words a number of credits. One that is not known yet is an ellipsis. */
export function useAmount(): (credits: number | undefined) => string {
  const { t } = useTranslation();
  return (count) => (count === undefined ? '…' : t('credits.amount', { count }));
}
