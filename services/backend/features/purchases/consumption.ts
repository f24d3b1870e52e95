import type { Core } from '../../core';
import { retryDue } from '../../core/db/retries';
import type { Stores } from '../../providers/store';
import { playConsumptions } from './tables';

/** Play refunds a purchase that is left unconsumed for three days, so this goes on until it holds. */
export async function consumeDue(core: Core, { play }: Stores): Promise<void> {
  if (!play) return;
  await retryDue(core, playConsumptions, {
    call: ({ productId, token }) => play.consume(productId, token),
    whenFailed: 'a Play purchase is not consumed yet',
  });
}
