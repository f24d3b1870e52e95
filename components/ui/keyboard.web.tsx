import type { ReactElement, ReactNode } from 'react';

// A browser makes room for its keyboard itself.

export function useKeyboardOpen(): boolean {
  return false;
}

export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}
