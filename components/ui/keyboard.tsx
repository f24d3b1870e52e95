import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, KeyboardProvider, useKeyboardState } from 'react-native-keyboard-controller';

const FILL = { flex: 1 };

export function useKeyboardOpen(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}

/** Shrinks the whole app to the space above the keyboard, which edge-to-edge Android no longer does itself. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardProvider>
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        {children}
      </KeyboardAvoidingView>
    </KeyboardProvider>
  );
}
