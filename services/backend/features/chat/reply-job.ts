import { eq } from 'drizzle-orm';
import type { SendRequest } from '../../../contract/chat';
import type { Ending } from '../../core/actions/lifecycle';
import type { Job } from '../../core/actions/runner';
import type { Caller } from '../../core/sessions';
import type { Db } from '../../core/db/database';
import { messages } from './tables';
import { WorkError } from '../../core/log';
import type { Parts } from '../../parts';
import type { PromptMessage } from '../../providers/openai-messages';
import { touchConversation } from './conversations';
import { LiveReply } from '../../core/text/live-text';
import { readHistory, removeRefundedTurn } from './messages';
import { promptFor } from './prompt';

export class ReplyJob implements Job {
  private readonly replyId = crypto.randomUUID();
  private readonly reply = new LiveReply();
  private history: PromptMessage[] = [];
  private truncated = false;

  constructor(
    private readonly parts: Parts,
    private readonly user: Caller,
    private readonly conversationId: string,
    private readonly request: SendRequest,
  ) {}

  get delivered(): boolean {
    return this.reply.text.value !== '';
  }

  async prepare(tx: Db): Promise<void> {
    const { conversationId } = this;
    const { id, text, mode, retryOf } = this.request;
    await touchConversation(tx, this.user.id, conversationId, text);
    if (retryOf) await removeRefundedTurn(tx, conversationId, retryOf);
    this.history = await readHistory(tx, conversationId);
    const turn = { conversationId, turnId: id, mode };
    await tx.insert(messages).values([
      { ...turn, id, role: 'user', text },
      { ...turn, id: this.replyId, role: 'assistant', text: '' },
    ]);
  }

  async work(signal: AbortSignal): Promise<'done' | 'blocked'> {
    const { liveReplies, providers, settings } = this.parts;
    const { reply, request, user } = this;
    liveReplies.set(request.id, reply);
    const context = { userId: user.id, signal, onUsage(): void {} };
    const finish = await providers.model.streamChat(context, {
      messages: promptFor({
        text: request.text,
        mode: request.mode ?? null,
        replyLanguage: user.account.replyLanguage,
        history: this.history.splice(0),
        historyCharacters: settings.CHAT_HISTORY_CHARACTERS,
      }),
      onText(fragment) {
        reply.add(fragment);
        return !reply.text.full;
      },
    });
    if (finish === 'blocked') return 'blocked';
    reply.text.finish();
    if (!this.delivered) throw new WorkError('empty reply');
    this.truncated = finish === 'length';
    return 'done';
  }

  async keep(tx: Db, { state }: Ending): Promise<void> {
    const text = state === 'blocked' ? '' : this.reply.text.value;
    await tx.update(messages).set({ text, truncated: this.truncated }).where(eq(messages.id, this.replyId));
  }

  release(): void {
    this.parts.liveReplies.delete(this.request.id);
    this.reply.end();
  }
}
