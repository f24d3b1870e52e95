import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import type { Formula } from './formula-rules';
import type { Drawing, typeset } from './typeset';

/** A longer formula shows its source. */
const LONGEST_TEX = 1500;
/** The drawings of so many characters of TeX are kept, which is some thousands of formulas. */
const KEPT_TEX = 100_000;
const RETRY_MS = 5000;
const PRELOAD_AFTER_MS = 2000;

const drawings = new Map<string, Drawing | undefined>();
let keptTex = 0;
const waiting = new Set<() => void>();
let loaded: typeof typeset | undefined;
let loading: Promise<void> | undefined;

/** Never rejects. While a formula is on show, a load that failed is tried again. */
export function loadTypesetter(): Promise<void> {
  return (loading ??= import('./typeset').then(
    (module) => {
      loaded = module.typeset;
      for (const notify of waiting) notify();
    },
    () => {
      loading = undefined;
      if (waiting.size > 0) setTimeout(() => waiting.size > 0 && void loadTypesetter(), RETRY_MS);
    },
  ));
}

function attempt(formula: Formula): Drawing | undefined {
  try {
    return loaded?.(formula);
  } catch {
    // Its source is shown.
    return undefined;
  }
}

function drawingOf(formula: Formula): Drawing | undefined {
  if (formula.tex.length > LONGEST_TEX) return undefined;
  const key = `${Number(formula.display)}${formula.tex}`;
  if (drawings.has(key)) return drawings.get(key);
  const drawing = attempt(formula);
  drawings.set(key, drawing);
  keptTex += key.length;
  for (const oldest of drawings.keys()) {
    if (keptTex <= KEPT_TEX) break;
    drawings.delete(oldest);
    keptTex -= oldest.length;
  }
  return drawing;
}

function subscribe(notify: () => void): () => void {
  waiting.add(notify);
  void loadTypesetter();
  return () => waiting.delete(notify);
}

/** Loads the typesetter on first use. Until then, and for a formula that does not parse, there is no drawing. */
export function useTypesetter(): (formula: Formula) => Drawing | undefined {
  return useSyncExternalStore(subscribe, () => loaded !== undefined) ? drawingOf : () => undefined;
}

/** A browser fetches the typesetter once the first screen is up, so that cached replies are typeset offline too. */
export function usePreloadedTypesetter(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const timer = setTimeout(() => void loadTypesetter(), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
