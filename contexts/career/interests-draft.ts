import { SavedValues } from '../cache/saved-values';

export const INTERESTS_DRAFTS = new SavedValues<string>('career-interests');
export const INTERESTS_DRAFT = 'form';
