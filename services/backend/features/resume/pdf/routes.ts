import contentDisposition from 'content-disposition';
import { RESUME_ROUTES } from '../../../../contract/resume';
import type { Db } from '../../../core/db/database';
import type { Api } from '../../../core/http/api';
import { describeResume, requireResume, requireRevision } from '../resumes';
import type { Printer } from './printer';

const PRIVATE = { 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' };

export function pdfRoutes(api: Api, db: Db, printer: Printer): void {
  api.on(RESUME_ROUTES.resumePdf, async ({ user, params }) => {
    const resume = await requireResume(db, user.id, params.id);
    const { pdf } = await printer.pdf(resume.content, resume.printedIn);
    const named = contentDisposition(describeResume(resume).fileName, { fallback: 'Resume.pdf' });
    return new Response(pdf, {
      headers: { ...PRIVATE, 'Content-Type': 'application/pdf', 'Content-Disposition': named },
    });
  });

  api.on(RESUME_ROUTES.resumePages, async ({ user, params }) => {
    const { id, content, printedIn, revision } = await requireResume(db, user.id, params.id);
    const { pageCount } = await printer.pdf(content, printedIn);
    const urlOf = (index: number): string => `/api/resumes/${id}/pages/${index + 1}?revision=${revision}`;
    return { revision, urls: Array.from({ length: pageCount }, (_, index) => urlOf(index)) };
  });

  api.on(RESUME_ROUTES.resumePage, async ({ user, params, query }) => {
    const resume = await requireResume(db, user.id, params.id);
    requireRevision(resume, query.revision);
    const picture = await printer.page(resume.content, resume.printedIn, params.number);
    return new Response(picture, { headers: { ...PRIVATE, 'Content-Type': 'image/webp' } });
  });
}
