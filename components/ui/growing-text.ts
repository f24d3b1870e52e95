import { useSyncExternalStore } from 'react';

/** A text while it streams. Only the view that shows it listens, so the screen is not drawn again for each delta. */
export interface GrowingText {
  getState(): string;
  subscribe(listener: () => void): () => void;
}

const NEVER_CHANGES: GrowingText['subscribe'] = () => () => {};

/** The growing text while there is one, and then the stored text. */
export function useLatestText(growing: GrowingText | undefined, stored: string): string {
  return useSyncExternalStore(growing?.subscribe ?? NEVER_CHANGES, () => growing?.getState() ?? stored);
}
