import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { storage } from '@/services/device/storage';

/** Values that exist only on this device, such as drafts. Unlike the cache, they are never evicted. */
export class SavedValues<Value> {
  private constructor(
    readonly store: StoreApi<Record<string, Value | undefined>>,
    private readonly prefix: string,
    private readonly signedOut: AbortSignal,
  ) {}

  static async open<Value>(prefix: string, signedOut: AbortSignal): Promise<SavedValues<Value>> {
    const saved = Object.fromEntries(await storage.readUnder<Value>(prefix));
    return new SavedValues<Value>(
      createStore<Record<string, Value | undefined>>(() => saved),
      prefix,
      signedOut,
    );
  }

  get(name: string): Value | undefined {
    return this.store.getState()[name];
  }

  set(name: string, value: Value | undefined): void {
    if (this.signedOut.aborted) return;
    this.store.setState({ [name]: value });
    void (value === undefined ? storage.remove(this.prefix + name) : storage.write(this.prefix + name, value));
  }
}

export function useSaved<Value>(values: SavedValues<Value>, name: string): Value | undefined {
  return useStore(values.store, (all) => all[name]);
}
