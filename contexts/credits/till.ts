import { createStore } from 'zustand/vanilla';
import { failureOf, isUncertain } from '@/services/api/http';
import type { PurchaseNotice, Store, StorePurchase } from '@/services/device/adapters';
import { i18n } from '@/services/i18n';
import { onResume } from '../connectivity';
import type { UserScope } from '../session/user-scope';
import { showToast } from '../toasts';
import { creditsMoved } from './balance';

export const RETRY_MS = 20_000;

export interface TillState {
  /** The product whose purchase is under way. */
  buying: string | null;
  notice: PurchaseNotice | null;
}

/** Takes each purchase from the store to the server, and finishes it with the store only after the grant. */
export class Till {
  readonly state = createStore<TillState>(() => ({ buying: null, notice: null }));
  private readonly verifying = new Set<string>();
  private readonly granted = new Set<string>();
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly store: Store,
    private readonly scope: Pick<UserScope, 'api' | 'queries' | 'userId' | 'signedOut'>,
  ) {}

  open(): () => void {
    const stopListening = this.store.listen({
      onPurchase: (purchase) => void this.verify(purchase),
      onNoSale: (notice) => this.tell(notice),
    });
    const stopResuming = onResume(() => void this.recover());
    void this.recover();
    return () => {
      stopListening();
      stopResuming();
      clearTimeout(this.retry);
    };
  }

  buy(productId: string): void {
    if (this.state.getState().buying) return;
    this.state.setState({ buying: productId, notice: null });
    void this.store.buy(productId, this.scope.userId).then(() => {
      // iOS answers with an unfinished purchase of the same pack, if it has one, and does not announce that twice.
      if (this.state.getState().buying && this.verifying.size === 0) return this.recover();
    });
  }

  /** Verifies what was paid for and never finished. A store that is away is asked again at the next resume. */
  async recover(): Promise<void> {
    const unfinished = await this.store.unfinished().catch(() => []);
    await Promise.all(unfinished.map((purchase) => this.verify(purchase)));
  }

  private tell(notice: PurchaseNotice | null): void {
    this.state.setState({ buying: null, notice });
    clearTimeout(this.retry);
    if (notice?.kind === 'unconfirmed' && !this.scope.signedOut.aborted)
      this.retry = setTimeout(() => void this.recover(), RETRY_MS);
  }

  private async verify({ request, finish }: StorePurchase): Promise<void> {
    if (this.verifying.has(request.purchaseToken)) return;
    this.verifying.add(request.purchaseToken);
    try {
      const { state, credits, balance, waitingFor } = await this.scope.api.call('POST /purchases/verify', {
        body: request,
      });
      if (state === 'pending') return this.tell({ kind: waitingFor === 'approval' ? 'approval' : 'unconfirmed' });
      this.tell(null);
      creditsMoved(this.scope.queries, balance);
      const isNews = credits > 0 && !this.granted.has(request.purchaseToken);
      this.granted.add(request.purchaseToken);
      if (isNews)
        showToast({ text: i18n.t('purchase.granted', { amount: i18n.t('credits.amount', { count: credits }) }) });
      // If this fails, the store delivers the purchase again, and the server answers as before.
      await finish().catch(() => {});
    } catch (error) {
      const failure = failureOf(error);
      // Someone else's purchase waits for its buyer, and is news only to a user who is trying to buy.
      if (failure === 'purchase_of_other_account' && !this.state.getState().buying) return;
      this.tell(
        isUncertain(error) && failure !== 'store_not_configured'
          ? { kind: 'unconfirmed' }
          : { kind: 'rejected', failure },
      );
    } finally {
      this.verifying.delete(request.purchaseToken);
    }
  }
}
