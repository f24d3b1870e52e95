import { and, eq } from 'drizzle-orm';
import type { ReportRequest } from '../../../contract/reports';
import { ROUTES } from '../../../contract/routes';
import { asUser } from '../../core/ledger';
import type { Db } from '../../core/db/database';
import { conversations, messages } from '../chat/tables';
import { reports } from './tables';
import type { Api } from '../../core/http/api';
import { found } from '../../core/http/errors';
import { requireImage } from '../images/gallery';
import type { Parts } from '../../parts';

async function contentOf(db: Db, userId: string, { kind, targetId }: ReportRequest): Promise<string> {
  if (kind === 'image') return (await requireImage(db, userId, targetId)).prompt;
  const replies = await db
    .select({ text: messages.text })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(eq(messages.id, targetId), eq(messages.role, 'assistant'), eq(conversations.userId, userId)));
  return found(replies, 'reply').text;
}

export function reportRoutes(api: Api, { db }: Parts): void {
  api.on(ROUTES.report, ({ user, body }) =>
    asUser(db, user.id, async (tx) => {
      const report = { ...body, userId: user.id, content: await contentOf(tx, user.id, body) };
      await tx
        .insert(reports)
        .values(report)
        .onConflictDoUpdate({ target: [reports.userId, reports.targetId], set: report });
    }),
  );
}
