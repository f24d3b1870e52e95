import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { deviceStore } from '@/services/device/store';
import { type Loaded, loadedOf } from '../cache/queries';
import { useServerConfig } from '../server-config';
import { useScope } from '../session/scope';
import { type DemoControl, demoStore, useDemoStore } from './demo-store';
import { Till, type TillState } from './till';

const TillContext = createContext<Till | null>(null);
const NO_TILL = createStore<TillState>(() => ({ buying: null, notice: null }));

const useIsDemo = (): boolean | undefined => useServerConfig().value?.standIns.includes('store');

/** The one listener for purchases, open for as long as a user is signed in. */
export function PurchasesProvider({ children }: { children: ReactNode }): ReactElement {
  const scope = useScope();
  const isDemo = useIsDemo();
  const till = useMemo(() => {
    const store = isDemo ? demoStore(scope.api) : deviceStore;
    return store && isDemo !== undefined ? new Till(store, scope) : null;
  }, [isDemo, scope]);
  useEffect(() => till?.open(), [till]);
  return <TillContext value={till}>{children}</TillContext>;
}

export interface Shop extends TillState {
  /** The store's own wording, by product id. */
  prices: Loaded<Record<string, string>>;
  buy(productId: string): void;
  demo?: DemoControl;
}

/** Null where nothing is sold. */
export function useShop(): Shop | null {
  const till = useContext(TillContext);
  const productIds = useServerConfig().value?.packs.map(({ productId }) => productId) ?? [];
  const prices = loadedOf(
    useQuery({ queryKey: ['prices', productIds], queryFn: till ? () => till.store.prices(productIds) : skipToken }),
  );
  const demo = useDemoStore(useIsDemo() === true, () => void till?.recover());
  const state = useStore(till?.state ?? NO_TILL);
  // What was said of an earlier try is not shown again on the next visit.
  useEffect(() => () => till?.state.setState({ notice: null }), [till]);
  return till && { ...state, prices, demo, buy: (productId) => till.buy(productId) };
}
