import { z } from 'zod';
import { REPORT_KINDS, REPORT_REASONS } from './choices';
import { Id } from './fields';
import type { Routes } from './route';

export const ReportRequest = z.object({
  kind: z.enum(REPORT_KINDS),
  targetId: Id.describe('The id of the result.'),
  reason: z.enum(REPORT_REASONS),
});
export type ReportRequest = z.infer<typeof ReportRequest>;

export const REPORT_ROUTES = {
  report: {
    method: 'post',
    path: '/reports',
    summary: 'Report a result to the operator',
    body: ReportRequest,
    perMinute: 30,
  },
} as const satisfies Routes;
