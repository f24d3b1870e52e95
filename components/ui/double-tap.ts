import { create } from 'zustand';

/** The longest that the common systems allow between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 500;

/**
 * True for a moment after any press. The second tap of a double tap lands on whatever the first one put under the
 * finger, so buttons that spend take no press meanwhile.
 */
export const useJustPressed = create<boolean>(() => false);

let timer: ReturnType<typeof setTimeout> | undefined;

export function pauseGuardedButtons(): void {
  clearTimeout(timer);
  timer = setTimeout(() => useJustPressed.setState(false), DOUBLE_TAP_MS);
  useJustPressed.setState(true);
}
