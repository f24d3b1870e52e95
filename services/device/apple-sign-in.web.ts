import type { AppleSignIn } from './adapters';

/** Only the iOS app offers it. */
export const appleSignIn: AppleSignIn | null = null;
