import type { Readable } from 'node:stream';

/** Both ends count, as in an HTTP range. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where the bytes of media live. A key is a relative path that the server made up. */
export interface MediaStore {
  /** Resolves once the bytes would survive a power cut. After a failure, part of them may be left under the key. */
  write(key: string, body: Buffer | Readable, signal?: AbortSignal): Promise<void>;
  /** Undefined if there is no such file. */
  size(key: string): Promise<number | undefined>;
  /** Undefined if there is no such file. The caller reads the stream to its end, or destroys it. */
  read(key: string, range?: ByteRange): Promise<Readable | undefined>;
  /** Removing what is not there succeeds. */
  remove(key: string): Promise<void>;
}
