import { TITLE_MAX, type TextLimit } from './limits';

export const PHOTOS_PER_QUESTION = 4;
export const CHAT_TITLE: TextLimit = { min: 1, max: TITLE_MAX };
export const SEARCH_TEXT: TextLimit = { min: 1, max: 200 };
