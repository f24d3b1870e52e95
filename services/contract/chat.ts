import { z } from 'zod';
import { Reason, Refunded, Truncated } from './actions';
import { ACTION_STATES, CHAT_MODES, ROLES } from './choices';
import { Id, Moment, pageOf, typedText } from './fields';
import { CHAT_TEXT } from './limits';
import { byId, fromOffset, paged, type Routes } from './route';

export const Conversation = z.object({ id: z.uuid(), title: z.string(), updatedAt: Moment });
export type Conversation = z.infer<typeof Conversation>;

export const Message = z.object({
  id: z.uuid(),
  turnId: z.uuid().describe('The id that the question was sent with. A question and its reply share it.'),
  role: z.enum(ROLES),
  text: z.string(),
  state: z.enum(ACTION_STATES).describe('Always `done` for a question.'),
  mode: z.enum(CHAT_MODES).nullable(),
  truncated: Truncated,
  refunded: Refunded,
  reason: Reason,
  createdAt: Moment,
});
export type Message = z.infer<typeof Message>;

export const SendRequest = z.object({
  id: Id,
  text: typedText(CHAT_TEXT),
  mode: z.enum(CHAT_MODES).nullish(),
  retryOf: Id.optional().describe('A refunded turn of this chat, which the new turn replaces.'),
});
export type SendRequest = z.infer<typeof SendRequest>;

const byTurn = z.object({ id: Id, turnId: Id });

export const CHAT_ROUTES = {
  conversations: {
    method: 'get',
    path: '/conversations',
    summary: 'Chats, by latest activity',
    query: paged,
    answer: pageOf(Conversation),
  },
  deleteConversation: { method: 'delete', path: '/conversations/:id', summary: 'Delete a chat', params: byId },
  messages: {
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'Messages of a chat',
    params: byId,
    query: paged,
    answer: pageOf(Message),
  },
  send: {
    method: 'post',
    path: '/conversations/:id/messages',
    summary: 'Ask a question and watch the reply (paid)',
    params: byId,
    body: SendRequest,
    answer: 'events',
  },
  deleteMessage: {
    method: 'delete',
    path: '/conversations/:id/messages/:messageId',
    summary: 'Delete a message',
    params: z.object({ id: Id, messageId: Id }),
  },
  watchReply: {
    method: 'get',
    path: '/conversations/:id/replies/:turnId',
    summary: 'Watch a reply again, from an offset',
    params: byTurn,
    query: fromOffset,
    answer: 'events',
  },
  stopReply: {
    method: 'post',
    path: '/conversations/:id/replies/:turnId/stop',
    summary: 'Stop a reply',
    params: byTurn,
  },
} as const satisfies Routes;
