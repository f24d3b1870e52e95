import type { TextLimit } from './limits';

export const VIDEO_STYLES = ['cinematic', 'action', 'adventure'] as const;
export type VideoStyle = (typeof VIDEO_STYLES)[number];

export const VIDEO_STATES = ['queued', 'running', 'done', 'failed'] as const;
export type VideoState = (typeof VIDEO_STATES)[number];

export const VIDEO_PROMPT: TextLimit = { min: 3, max: 1000 };
export const MOST_ACTIVE_VIDEOS = 2;
export const VIDEO_TYPE = 'video/mp4';

export const isActive = (state: VideoState): boolean => state === 'queued' || state === 'running';
