import { eq } from 'drizzle-orm';
import type { Passage, RewriteRequest } from '../../../../contract/resume';
import type { Job, WorkResult } from '../../../core/actions/job';
import type { Outcome } from '../../../core/actions/kinds';
import type { Db } from '../../../core/db/database';
import { WorkError } from '../../../core/log';
import type { Caller } from '../../../core/sessions';
import type { WorkContext } from '../../../core/work';
import type { Model } from '../../../providers/openai-model';
import { requireResume } from '../resumes';
import { resumeRewrites } from '../tables';
import { passagesToRewrite, rewritten } from './passages';
import { RewriteAnswer, rewritePrompt } from './prompt';

export class RewriteJob implements Job {
  private passages: Passage[] = [];

  constructor(
    private readonly model: Model,
    private readonly user: Caller,
    private readonly resumeId: string,
    private readonly request: RewriteRequest,
  ) {}

  async prepare(tx: Db): Promise<void> {
    const { user, resumeId, request } = this;
    const passages = passagesToRewrite((await requireResume(tx, user.id, resumeId)).content, request);
    await tx
      .insert(resumeRewrites)
      .values({ id: request.id, userId: user.id, resumeId, section: request.section, passages });
    this.passages = passages;
  }

  async work(context: WorkContext): Promise<WorkResult> {
    const { section, advert } = this.request;
    const { replyLanguage } = this.user.account;
    const answer = await this.model.askJson(context, {
      name: 'resume_rewrite',
      schema: RewriteAnswer,
      messages: rewritePrompt({ section, advert, replyLanguage, passages: this.passages }),
      maxTokens: 4096 + this.passages.reduce((sum, { before }) => sum + before.length, 0),
    });
    if (answer === 'blocked') return answer;
    this.passages = this.passages.map((passage, index) => {
      const lines = answer.passages.filter(({ number }) => number === index + 1).flatMap((it) => it.lines);
      return rewritten(passage, section, lines);
    });
    if (this.passages.some(({ after }) => after === '')) throw new WorkError('the rewrite left out a passage');
    return 'done';
  }

  async keep(tx: Db, { state }: Outcome): Promise<void> {
    if (state !== 'done') return;
    await tx.update(resumeRewrites).set({ passages: this.passages }).where(eq(resumeRewrites.id, this.request.id));
  }
}
