import { z } from 'zod';
import { ACTION_STATES, CHAT_MODES, ROLES } from './choices';
import { Credits, Id, Moment, typedText } from './fields';
import { CHAT_TEXT } from './limits';

export const Conversation = z.object({ id: z.uuid(), title: z.string(), updatedAt: Moment });
export type Conversation = z.infer<typeof Conversation>;

export const Message = z.object({
  id: z.uuid(),
  turnId: z.uuid().describe('The id that the question was sent with. A question and its reply share it.'),
  role: z.enum(ROLES),
  text: z.string(),
  state: z.enum(ACTION_STATES).describe('Always `done` for a question.'),
  mode: z.enum(CHAT_MODES).nullable(),
  truncated: z.boolean().describe('The length cap cut the reply.'),
  refunded: Credits.describe('Credits given back for this reply.'),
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

export const DeltaEvent = z.object({
  offset: z.int().nonnegative().describe('Where the text starts in the reply, in UTF-16 code units.'),
  text: z.string(),
});
export type DeltaEvent = z.infer<typeof DeltaEvent>;

export const EndEvent = z.object({
  state: z.enum(ACTION_STATES).exclude(['pending']),
  balance: Credits,
  replyId: z.uuid().nullable().describe('Null when the reply was deleted meanwhile.'),
  length: z.int().nonnegative().describe('Of the stored reply. A reader that holds more drops the rest.'),
  truncated: Message.shape.truncated,
  refunded: Message.shape.refunded,
});
export type EndEvent = z.infer<typeof EndEvent>;
