import type { QueryClient } from '@tanstack/react-query';
import { Api } from '@/services/api/client';
import { storage } from '@/services/device/storage';
import { keepOnDisk } from '../cache/disk-cache';
import { removePictures } from '../cache/picture-cache';
import { createQueryClient } from '../cache/queries';
import { SavedValues } from '../cache/saved-values';
import { Drafts } from '../chat/drafts';
import { Turns } from '../chat/turns';
import type { ImageDraft } from '../images/draft';
import { releasePicturesWith } from '../images/files';

const USER_DATA = 'user:';

export interface Session {
  userId: string;
  token: string;
}

/** All that the app holds of one sign-in. Nothing is shared with the next, so a late answer has nowhere to land. */
export interface UserScope extends Session {
  api: Api;
  queries: QueryClient;
  signedOut: AbortSignal;
  drafts: Drafts;
  turns: Turns;
  imageDrafts: SavedValues<ImageDraft>;
  close(): void;
}

export async function openScope(session: Session, onRejected: () => void): Promise<UserScope> {
  const life = new AbortController();
  const signedOut = life.signal;
  const prefix = `${USER_DATA}${session.userId}:`;
  const api = new Api({ token: session.token, signal: signedOut, onRejected });
  const queries = createQueryClient();
  const [stopKeeping, drafts, imageDrafts] = await Promise.all([
    // The number is the version of the cached shapes.
    keepOnDisk(queries, `${prefix}cache:1:`),
    Drafts.open(prefix, signedOut),
    SavedValues.open<ImageDraft>(`${prefix}image-draft:`, signedOut),
  ]);
  releasePicturesWith(queries);
  const turns = new Turns({ api, queries, drafts, signedOut });

  function close(): void {
    stopKeeping();
    life.abort();
    queries.clear();
  }
  return { ...session, api, queries, signedOut, drafts, turns, imageDrafts, close };
}

export async function wipeUserData(): Promise<void> {
  await Promise.all([storage.removeUnder(USER_DATA), removePictures()]);
}
