import { z } from 'zod';
import { type SettingsGroup, whole } from './fields';

export const METRICS = {
  fields: {
    METRICS_PORT: whole(0, 65_535).optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
  },
} satisfies SettingsGroup;
