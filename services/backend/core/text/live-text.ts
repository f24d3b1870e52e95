import { sql } from 'drizzle-orm';
import { stillRunning } from '../actions/lifecycle';
import type { Db } from '../db/database';
import { actions } from '../db/tables';
import { messages } from '../../features/chat/tables';
import { ReplyText } from './clean-text';

const JOIN_MS = 50;

export interface Follower {
  grew(text: string): void;
  ended(): void;
}

/** A reply that this instance is writing. Its first text goes out at once, and later text every 50 ms. */
export class LiveReply {
  readonly text = new ReplyText();
  readonly followers = new Set<Follower>();
  savedLength = 0;
  private toldLength = 0;
  private pause: NodeJS.Timeout | undefined;

  add(fragment: string): void {
    this.text.add(fragment);
    if (!this.pause) this.tell();
  }

  end(): void {
    clearTimeout(this.pause);
    for (const follower of this.followers) follower.ended();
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

export type LiveReplies = Map<string, LiveReply>;

/** Stores the text so far of every live reply in one statement, for other instances and in case of a crash. */
export async function saveProgress(db: Db, live: LiveReplies): Promise<void> {
  const grown = [...live]
    .filter(([, reply]) => reply.text.value.length > reply.savedLength)
    .map(([id, reply]) => ({ id, reply, text: reply.text.value }));
  if (grown.length === 0) return;
  const texts = JSON.stringify(grown.map(({ id, text }) => ({ id, text })));
  const { rows } = (await db.execute(sql`
    with running as (update ${actions} set delivered = true where ${stillRunning(grown.map(({ id }) => id))} returning id)
    update ${messages} set text = progress.text
    from json_to_recordset(${texts}::text::json) as progress(id uuid, text text) join running using (id)
    where ${messages.turnId} = progress.id and ${messages.role} = 'assistant' returning progress.id`)) as {
    rows: { id: string }[];
  };
  const saved = new Set(rows.map(({ id }) => id));
  for (const { id, reply, text } of grown) if (saved.has(id)) reply.savedLength = text.length;
}
