import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerEntry } from '@/services/contract/credits';
import { fullMoment } from '@/services/i18n/dates';
import { Flow } from '../ui/flow';
import { Row } from '../ui/group';
import { Badge } from '../ui/icon';
import { Text } from '../ui/text';

const BADGES = {
  welcome: { name: 'gift', colour: 'green' },
  purchase: { name: 'credits', colour: 'amber' },
  refund: { name: 'refund', colour: 'green' },
  grant: { name: 'gift', colour: 'solid' },
  store_refund: { name: 'refund', colour: 'amber' },
  store_refund_reversed: { name: 'credits', colour: 'green' },
  chat: { name: 'chat', colour: 'solid' },
  image: { name: 'image', colour: 'violet' },
  other: { name: 'sparkles', colour: 'solid' },
} as const;

export function LedgerRow({
  entry: { delta, reason, action, outcome, note, createdAt },
}: {
  entry: LedgerEntry;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const kind = action ?? 'chat';
  const title = reason === 'spend' || reason === 'refund' ? t(`ledger.${reason}.${kind}`) : t(`ledger.${reason}`);
  const why = outcome && outcome !== 'pending' && outcome !== 'done' ? `${t(`ledger.why.${outcome}`)} · ` : '';
  return (
    <Row
      title={title}
      detail={(note ? `${note}\n` : why) + fullMoment(createdAt, i18n.language)}
      leading={
        <Badge {...BADGES[reason !== 'spend' ? reason : kind === 'chat' || kind === 'image' ? kind : 'other']} />
      }
      trailing={
        <Flow direction="ltr">
          <Text strong tone={delta > 0 ? 'success' : 'ink'}>
            {delta > 0 ? `+${delta}` : `−${-delta}`}
          </Text>
        </Flow>
      }
    />
  );
}
