import type { PrepareSpeech } from './voice-adapters';

export const prepareSpeech: PrepareSpeech = (language) => Promise.resolve(language);
