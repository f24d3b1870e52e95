import type { Outcome } from '../paid/outcome';
import type { Paying } from '../paid/paid-button';

export interface Meter {
  /** In dBFS, oldest first. Empty until the microphone is open. */
  levels: number[];
  secondsLeft: number;
}

/** What views know of a microphone and of the paid action that it feeds. */
export interface VoiceInput {
  /** Set while recording. */
  meter: Meter | undefined;
  start(): void;
  finish(): void;
  cancel(): void;
  action: Paying;
  trouble?: 'denied' | 'unavailable' | 'short' | 'silent' | 'expired';
  failed?: Outcome;
  retry: (() => void) | undefined;
  dismiss(): void;
  openSettings: (() => void) | undefined;
}

export const cannotAfford = ({ balance, cost }: Paying): boolean =>
  balance !== undefined && cost !== undefined && balance < cost;
