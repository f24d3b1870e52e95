import type { TextLimit } from './limits';
import { AXES, POLES } from './personality.values';

export const INTERESTS_TEXT: TextLimit = { min: 0, max: 500 };
export const MATCH_COUNT = 5;
export const ROADMAP_STEPS = { min: 5, max: 8 } as const;

/** From the shortest to the longest. */
export const EDUCATION_LEVELS = [
  'none',
  'high_school',
  'certificate',
  'some_college',
  'associate',
  'bachelor',
  'master',
  'doctoral',
] as const;
export type EducationLevel = (typeof EDUCATION_LEVELS)[number];

/** What became of the text that the user typed. Only with `used` did it change the matches. */
export const INTERESTS_STATES = ['none', 'used', 'unclear', 'blocked', 'unavailable', 'daily_limit'] as const;
export type InterestsState = (typeof INTERESTS_STATES)[number];

/** A trait that person and job share, or a tie to the user's interests: they point to this job, or to work like it. */
export const MATCH_REASONS = [
  'named',
  'similar_interests',
  ...AXES.flatMap((axis) => [POLES[axis].high, POLES[axis].low]),
] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];
