import { z } from 'zod';
import { REPORT_KINDS, REPORT_REASONS } from './choices';
import { Id } from './fields';

export const ReportRequest = z.object({
  kind: z.enum(REPORT_KINDS),
  targetId: Id.describe('The id of the reply or the image.'),
  reason: z.enum(REPORT_REASONS),
});
export type ReportRequest = z.infer<typeof ReportRequest>;
