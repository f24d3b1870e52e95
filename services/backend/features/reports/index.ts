import { eq } from 'drizzle-orm';
import { REPORT_ROUTES } from '../../../contract/reports';
import type { Core } from '../../core';
import type { Feature } from '../../core/feature';
import { notFound } from '../../core/http/errors';
import { asUser } from '../../core/user-lock';
import { reports } from './tables';

export function reportsFeature({ db, features }: Core): Feature {
  return {
    routes(api) {
      api.on(REPORT_ROUTES.report, ({ user, body }) =>
        asUser(db, user.id, async (tx) => {
          const find = features.map(({ reportable }) => reportable?.[body.kind]).find(Boolean);
          if (!find) throw notFound(body.kind);
          const { content } = await find(tx, user.id, body.targetId);
          await tx
            .insert(reports)
            .values({ ...body, userId: user.id, content })
            .onConflictDoNothing();
        }),
      );
    },
    purge: [
      {
        table: reports,
        step: (tx, userId) => tx.delete(reports).where(eq(reports.userId, userId)).returning({ kind: reports.kind }),
      },
    ],
  };
}
