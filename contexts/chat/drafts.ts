import { randomUUID } from 'expo-crypto';
import type { Question } from '@/services/contract/views';
import { SavedValues } from '../cache/saved-values';

export interface Attempt extends Question {
  id: string;
}

export interface Draft extends Question {
  /** Sent, with no answer yet. Sending the same again repeats its id, so a lost answer cannot charge twice. */
  attempt?: Attempt;
  /** The attempt's text has left the box. */
  sending?: boolean;
}

export const NO_DRAFT: Draft = { text: '', mode: null };
export const NEW_CHAT = 'id';

/** What is typed in each chat, kept until the server has accepted it. */
export class Drafts {
  private constructor(
    readonly byChat: SavedValues<Draft>,
    /** The id that the next chat will have, so that its draft has a home. */
    readonly newChat: SavedValues<string>,
  ) {}

  static async open(prefix: string, signedOut: AbortSignal): Promise<Drafts> {
    const drafts = new Drafts(
      await SavedValues.open(`${prefix}draft:`, signedOut),
      await SavedValues.open(`${prefix}new-chat:`, signedOut),
    );
    if (!drafts.newChat.get(NEW_CHAT)) drafts.newChat.set(NEW_CHAT, randomUUID());
    // The app was killed while these were being sent.
    for (const chatId of Object.keys(drafts.byChat.store.getState())) drafts.giveBack(chatId, { mayHaveArrived: true });
    return drafts;
  }

  change(chatId: string, changes: Partial<Draft>): void {
    const draft = { ...this.of(chatId), ...changes };
    this.byChat.set(chatId, draft.text || draft.mode || draft.attempt ? draft : undefined);
  }

  /** Takes the text out of the box, to send it. */
  take(chatId: string): Attempt {
    const { text, mode, attempt: earlier } = this.of(chatId);
    const attempt =
      earlier?.text.trim() === text.trim() && earlier.mode === mode ? earlier : { id: randomUUID(), text, mode };
    this.change(chatId, { text: '', attempt, sending: true });
    return attempt;
  }

  /** Puts the text back, before anything that was typed meanwhile. */
  giveBack(chatId: string, { mayHaveArrived }: { mayHaveArrived: boolean }): void {
    const { text, attempt, sending } = this.of(chatId);
    if (!attempt || !sending) return;
    this.change(chatId, {
      text: [attempt.text, text].filter(Boolean).join('\n\n'),
      attempt: mayHaveArrived ? attempt : undefined,
      sending: false,
    });
  }

  /** The server has this turn, whether it said so at once or the chat showed it later. */
  accepted(chatId: string, turnId: string): void {
    if (this.newChat.get(NEW_CHAT) === chatId) this.newChat.set(NEW_CHAT, randomUUID());
    const { text, attempt, sending } = this.of(chatId);
    if (attempt?.id !== turnId) return;
    const left = !sending && text === attempt.text ? '' : text;
    this.change(chatId, { text: left, mode: null, attempt: undefined, sending: false });
  }

  private of(chatId: string): Draft {
    return this.byChat.get(chatId) ?? NO_DRAFT;
  }
}
