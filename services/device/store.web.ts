import type { Store } from './adapters';

/** Neither store sells on the web. */
export const deviceStore: Store | null = null;
