import type { Account, AccountChange, ServerConfig, SignInAnswer } from '../contract/account';
import type { Conversation, Message } from '../contract/chat';
import type { DemoStoreBehaviour } from '../contract/choices';
import type { DemoCheckout, DemoStore, LedgerEntry, PurchaseAnswer, PurchaseRequest } from '../contract/credits';
import type { Page } from '../contract/fields';
import type { AcceptedImage, GeneratedImage, ImageRequest } from '../contract/images';
import type { ReportRequest } from '../contract/reports';
import { type Call, type Credentials, exchange, requestBytes, requestJson } from './http';

export const fetchConfig = (): Promise<ServerConfig> => requestJson({ path: '/api/config' });

export const signIn = (idToken: string): Promise<SignInAnswer> =>
  requestJson({ method: 'POST', path: '/api/auth/google', body: { idToken } });

/** Has its own signal, since it is sent as the session's other calls are being cut. */
export const revoke = (token: string): Promise<void> =>
  requestJson(
    { method: 'POST', path: '/api/auth/sign-out' },
    { token, signal: new AbortController().signal, onRejected() {} },
  );

// Ids come from links too, and must stay one segment of the path.
const chatPath = (id: string): string => `/conversations/${encodeURIComponent(id)}`;
const imagePath = (id: string): string => `/images/${encodeURIComponent(id)}`;

export type Cursor = string | null;

/** The API, as one signed-in user. */
export class Api {
  constructor(private readonly credentials: Credentials) {}

  account = (): Promise<Account> => this.json('GET', '/me');
  changeAccount = (change: AccountChange): Promise<Account> => this.json('PATCH', '/me', change);
  deleteAccount = (): Promise<void> => this.json('DELETE', '/me');
  ledger = (cursor: Cursor): Promise<Page<LedgerEntry>> => this.page('/ledger', cursor);
  report = (report: ReportRequest): Promise<void> => this.json('POST', '/reports', report);

  conversations = (cursor: Cursor): Promise<Page<Conversation>> => this.page('/conversations', cursor);
  deleteConversation = (chatId: string): Promise<void> => this.json('DELETE', chatPath(chatId));
  messages = (chatId: string, cursor: Cursor): Promise<Page<Message>> =>
    this.page(`${chatPath(chatId)}/messages`, cursor);
  deleteMessage = (chatId: string, id: string): Promise<void> =>
    this.json('DELETE', `${chatPath(chatId)}/messages/${id}`);
  stopReply = (chatId: string, turnId: string): Promise<void> =>
    this.json('POST', `${chatPath(chatId)}/replies/${turnId}/stop`);
  stream = (chatId: string, call: Call): Promise<void> =>
    exchange({ ...call, path: `/api${chatPath(chatId)}${call.path}` }, this.credentials);

  generateImage = (request: ImageRequest): Promise<AcceptedImage> => this.json('POST', '/images', request);
  images = (cursor: Cursor): Promise<Page<GeneratedImage>> => this.page('/images', cursor);
  image = (id: string): Promise<GeneratedImage> => this.json('GET', imagePath(id));
  deleteImage = (id: string): Promise<void> => this.json('DELETE', imagePath(id));
  download = (path: string): Promise<Uint8Array<ArrayBuffer>> => requestBytes({ path }, this.credentials);

  verifyPurchase = (purchase: PurchaseRequest): Promise<PurchaseAnswer> =>
    this.json('POST', '/purchases/verify', purchase);
  demoStore = (): Promise<DemoStore> => this.json('GET', '/demo/store');
  changeDemoStore = (behaviour: DemoStoreBehaviour): Promise<DemoStore> =>
    this.json('PUT', '/demo/store', { behaviour });
  demoCheckout = (productId: string): Promise<DemoCheckout> =>
    this.json('POST', '/demo/store/purchases', { productId });

  private json<Value>(method: string, path: string, body?: object): Promise<Value> {
    return requestJson({ method, path: `/api${path}`, body }, this.credentials);
  }

  private page<Item>(path: string, cursor: Cursor): Promise<Page<Item>> {
    return this.json('GET', cursor ? `${path}?cursor=${encodeURIComponent(cursor)}` : path);
  }
}
