import type { EndEvent } from '../../../contract/actions';
import { CleanText } from './clean-text';

const JOIN_MS = 50;

export interface Follower {
  grew(text: string): void;
  /** With no event when the action was ended elsewhere, so that only the database knows how. */
  ended(event: EndEvent | undefined): void;
}

/** A text that this instance is writing. Its first part goes out at once, and later parts every 50 ms. */
export class LiveText {
  readonly text = new CleanText();
  readonly followers = new Set<Follower>();
  savedLength = 0;
  /** A save was tried, so the database may hold pieces of it. */
  hasPieces = false;
  private toldLength = 0;
  private pause: NodeJS.Timeout | undefined;

  add(fragment: string): void {
    this.text.add(fragment);
    if (!this.pause) this.tell();
  }

  end(event: EndEvent | undefined): void {
    clearTimeout(this.pause);
    for (const follower of this.followers) follower.ended(event);
  }

  private readonly tell = (): void => {
    const { value } = this.text;
    if (value.length === this.toldLength) {
      this.pause = undefined;
      return;
    }
    this.toldLength = value.length;
    this.pause = this.pause?.refresh() ?? setTimeout(this.tell, JOIN_MS);
    for (const follower of this.followers) follower.grew(value);
  };
}
