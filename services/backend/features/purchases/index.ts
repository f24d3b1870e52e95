import { CREDIT_ROUTES } from '../../../contract/credits';
import type { Core } from '../../core';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import type { Stores } from '../../providers/store';
import { consumeDue } from './consumption';
import { unlinkPurchases } from './grants';
import { verifyPurchase } from './verification';

export function purchasesFeature(core: Core, stores: Stores & { addDemoRoutes?(api: Api): void }): Feature {
  return {
    routes(api) {
      api.on(CREDIT_ROUTES.verifyPurchase, ({ user, body }) => verifyPurchase(core, stores, user, body));
      stores.addDemoRoutes?.(api);
    },
    chores: [{ name: 'consume purchases', pass: () => consumeDue(core, stores) }],
    purge: [unlinkPurchases],
  };
}
