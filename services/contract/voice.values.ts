import type { ActionKind } from './choices';
import type { TextLimit } from './limits';

export const INTENTS = ['none', 'chat', 'image', 'video', 'resume', 'writing', 'test', 'career', 'credits'] as const;
export type VoiceIntent = (typeof INTENTS)[number];

/** False for the screen of a tool that the server has switched off. */
export function isOffered(intent: VoiceIntent, costs: Partial<Record<ActionKind, number>>): boolean {
  const isPaidTool = intent === 'chat' || intent === 'image' || intent === 'video' || intent === 'writing';
  return !isPaidTool || intent in costs;
}

export const VOICE_TEXT: TextLimit = { min: 1, max: 4000 };
export const TURN_KEPT_MINUTES = 10;
export const TURN_DEADLINE_SECONDS = 60;

/** Anything shorter is a tap. */
export const SHORTEST_RECORDING_MS = 400;
/** How often a recording's level is taken. */
export const LEVEL_STEP_MS = 50;
/** In dBFS. It lies between a quiet room and soft speech. */
const SPEECH_LEVEL = -45;
/** Longer than a click, and shorter than "thanks". */
const SPEECH_MS = 150;

/** Transcribers invent polite phrases for silence, so the sound decides. `levels` are RMS in dBFS, one for each step. */
export function holdsSpeech(levels: number[]): boolean {
  return levels.filter((level) => level > SPEECH_LEVEL).length * LEVEL_STEP_MS >= SPEECH_MS;
}
