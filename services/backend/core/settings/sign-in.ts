import { z } from 'zod';
import { list, type SettingsGroup, text } from './fields';

export const SIGN_IN = {
  fields: {
    IDENTITY_HASH_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
    GOOGLE_WEB_CLIENT_ID: text,
    GOOGLE_OTHER_CLIENT_IDS: list.default([]),
  },
  neededInProduction: [['IDENTITY_HASH_KEY'], ['GOOGLE_WEB_CLIENT_ID']],
} satisfies SettingsGroup;
