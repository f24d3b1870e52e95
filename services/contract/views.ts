// The shapes in which contexts hand data to components. Neither folder may import the other.
import type { ServerConfig } from './account';
import type { Message } from './chat';
import type { ChatMode, DemoStoreBehaviour } from './choices';
import type { Failure } from './errors';
import type { ImageRequest } from './images';

/** `offline` means that there is no connection and nothing in the cache. */
export type LoadState = 'loading' | 'ready' | 'offline' | 'missing' | 'failed';

export interface Loaded<Value> {
  value: Value | undefined;
  state: LoadState;
  retry(): void;
}

export interface Listing<Item> {
  items: Item[];
  state: LoadState;
  /** Of the page after these items. */
  nextState: LoadState;
  loadMore(): void;
  retry(): void;
}

/** A reply's text while it streams. Only its own row listens, so the screen is not drawn again for each delta. */
export interface GrowingText {
  getState(): string;
  subscribe(listener: () => void): () => void;
}

export interface ShownMessage extends Message {
  growing?: GrowingText;
}

export interface Question {
  text: string;
  mode: ChatMode | null;
}

export interface Toast {
  text: string;
  actions?: { label: string; run(): void }[];
}

export type PurchaseNotice =
  | { kind: 'cancelled' | 'approval' | 'unreachable' | 'unconfirmed' }
  | { kind: 'refused'; message: string }
  | { kind: 'rejected'; failure: Failure };

export interface Shop {
  /** The store's own wording, by product id. */
  prices: Loaded<Record<string, string>>;
  buying: string | null;
  notice: PurchaseNotice | null;
  buy(productId: string): void;
  demo?: { behaviour: DemoStoreBehaviour; change(next: DemoStoreBehaviour): void };
}

export type ImageChoices = Omit<ImageRequest, 'id'>;

export interface ChatSession {
  /** Oldest first. */
  messages: Listing<ShownMessage>;
  activity: 'idle' | 'sending' | 'replying';
  /** Why the last question was not accepted. */
  failure: Failure | undefined;
  send(): void;
  stop(): void;
  retry(question: Message): void;
  remove(message: Message): void;
}

export interface Generation {
  busy: boolean;
  failure: Failure | undefined;
  start(choices: ImageChoices): void;
}

/** What a paid button needs to know. The numbers are missing until the server has first answered. */
export interface Wallet {
  balance: number | undefined;
  costs: ServerConfig['costs'] | undefined;
  online: boolean;
}

export interface SignInFlow {
  status: 'idle' | 'busy' | 'failed';
  start(demoName: string): void;
  /** Where Google must draw the button itself: call it with the element that will hold it. */
  drawButton?(host: unknown): void;
}
