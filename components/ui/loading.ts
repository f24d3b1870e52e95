/** `offline` means that there is no connection and nothing in the cache. */
export type LoadState = 'loading' | 'ready' | 'offline' | 'missing' | 'failed';

interface Loading {
  state: LoadState;
  retry(): void;
}

export interface Loaded<Value> extends Loading {
  value: Value | undefined;
}

export interface Listing<Item> extends Loading {
  items: Item[];
  /** Of the page after these items. */
  nextState: LoadState;
  loadMore(): void;
}
