import type { ReactElement } from 'react';
import { CreditsView } from '@/components/credits/credits-view';
import { useOnline } from '@/contexts/connectivity';
import { useAccount } from '@/contexts/credits/balance';
import { useLedger } from '@/contexts/credits/ledger';
import { useShop } from '@/contexts/credits/purchases';
import { go } from '@/contexts/navigation';
import { useServerConfig } from '@/contexts/server-config';

export default function Credits(): ReactElement {
  return (
    <CreditsView
      account={useAccount().value}
      config={useServerConfig()}
      shop={useShop()}
      ledger={useLedger()}
      online={useOnline()}
      onBack={go.back}
    />
  );
}
