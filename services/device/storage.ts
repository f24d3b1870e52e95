import AsyncStorage from '@react-native-async-storage/async-storage';

/** Broken or full device storage costs a refetch, never a launch. */
export async function orElse<Value>(fallback: Value, use: () => Promise<Value>): Promise<Value> {
  try {
    return await use();
  } catch (error) {
    console.warn('Device storage failed:', error instanceof Error ? error.name : 'unknown');
    return fallback;
  }
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const storage = {
  read: <Value>(key: string): Promise<Value | null> =>
    orElse(null, async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null),

  /** By the rest of each key. Those whose rest starts with `except` are left out. */
  async readUnder<Value>(prefix: string, { except }: { except?: string } = {}): Promise<[string, Value][]> {
    const all = await orElse([], () => keysUnder(prefix));
    const keys = except ? all.filter((key) => !key.startsWith(prefix + except)) : all;
    const values = await Promise.all(keys.map((key) => storage.read<Value>(key)));
    return keys.flatMap((key, index) =>
      values[index] !== null ? [[key.slice(prefix.length), values[index] as Value]] : [],
    );
  },

  write: (key: string, value: unknown): Promise<void> =>
    orElse(undefined, () => AsyncStorage.setItem(key, JSON.stringify(value))),

  remove: (key: string): Promise<void> => orElse(undefined, () => AsyncStorage.removeItem(key)),

  removeUnder: (prefix: string): Promise<void> =>
    orElse(undefined, async () => AsyncStorage.multiRemove(await keysUnder(prefix))),
};
