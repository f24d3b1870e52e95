import { z } from 'zod';
import { Account, AccountChange, ServerConfig, SignInAnswer, SignInRequest } from './account';
import { Conversation, Message, SendRequest } from './chat';
import {
  DemoCheckout,
  DemoCheckoutRequest,
  DemoStore,
  DemoStoreChange,
  LedgerEntry,
  PurchaseAnswer,
  PurchaseRequest,
} from './credits';
import { Id, pageOf } from './fields';
import { AcceptedImage, GeneratedImage, ImageRequest } from './images';
import { ReportRequest } from './reports';

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** Needs no token. */
  open?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** With none, the route answers 204. */
  answer?: z.ZodType | 'events' | 'file';
  status?: 202;
}

const digits = (message: string): z.ZodType<number, string> =>
  z
    .string()
    .regex(/^\d{1,15}$/, message)
    .transform(Number);

const byId = z.object({ id: Id });
const byTurn = z.object({ id: Id, turnId: Id });
const paged = z.object({ cursor: digits('must be the nextCursor of a page').optional() });

/** The whole API. The server validates by this table, and the OpenAPI document is generated from it. */
export const ROUTES = {
  health: {
    method: 'get',
    path: '/health',
    summary: '200 when ready',
    open: true,
    answer: z.object({ ready: z.boolean() }),
  },
  config: {
    method: 'get',
    path: '/config',
    summary: 'Costs, packs and public settings',
    open: true,
    answer: ServerConfig,
  },

  signIn: {
    method: 'post',
    path: '/auth/google',
    summary: 'Trade a Google ID token for a session',
    open: true,
    body: SignInRequest,
    answer: SignInAnswer,
  },
  signOut: { method: 'post', path: '/auth/sign-out', summary: 'Revoke this session' },
  account: { method: 'get', path: '/me', summary: 'The account and its balance', answer: Account },
  changeAccount: {
    method: 'patch',
    path: '/me',
    summary: 'Set the reply language',
    body: AccountChange,
    answer: Account,
  },
  deleteAccount: { method: 'delete', path: '/me', summary: 'Delete the account and all its data' },
  ledger: { method: 'get', path: '/ledger', summary: 'Credit history', query: paged, answer: pageOf(LedgerEntry) },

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
    query: z.object({ offset: digits('must be a whole number').optional() }),
    answer: 'events',
  },
  stopReply: {
    method: 'post',
    path: '/conversations/:id/replies/:turnId/stop',
    summary: 'Stop a reply',
    params: byTurn,
  },

  generateImage: {
    method: 'post',
    path: '/images',
    summary: 'Start an image (paid)',
    body: ImageRequest,
    answer: AcceptedImage,
    status: 202,
  },
  images: { method: 'get', path: '/images', summary: 'The gallery', query: paged, answer: pageOf(GeneratedImage) },
  image: {
    method: 'get',
    path: '/images/:id',
    summary: 'One image and its state',
    params: byId,
    answer: GeneratedImage,
  },
  imageFile: {
    method: 'get',
    path: '/images/:id/:variant',
    summary: 'The bytes of an image',
    params: z.object({ id: Id, variant: z.enum(['file', 'thumbnail']) }),
    answer: 'file',
  },
  deleteImage: { method: 'delete', path: '/images/:id', summary: 'Delete an image', params: byId },

  verifyPurchase: {
    method: 'post',
    path: '/purchases/verify',
    summary: 'Verify a store purchase and grant it once',
    body: PurchaseRequest,
    answer: PurchaseAnswer,
  },
  report: {
    method: 'post',
    path: '/reports',
    summary: 'Report a reply or an image to the operator',
    body: ReportRequest,
  },

  demoStore: {
    method: 'get',
    path: '/demo/store',
    summary: 'Demo only: prices and unfinished purchases',
    answer: DemoStore,
  },
  changeDemoStore: {
    method: 'put',
    path: '/demo/store',
    summary: 'Demo only: set how the store treats this user',
    body: DemoStoreChange,
    answer: DemoStore,
  },
  demoCheckout: {
    method: 'post',
    path: '/demo/store/purchases',
    summary: 'Demo only: buy a pack',
    body: DemoCheckoutRequest,
    answer: DemoCheckout,
  },
} as const satisfies Record<string, Route>;
