import { eq } from 'drizzle-orm';
import type { RoadmapRequest } from '../../../contract/career';
import type { Job } from '../../core/actions/job';
import { Refusal } from '../../core/http/errors';
import { OwnError } from '../../core/log';
import type { JsonCall } from '../../providers/openai-json';
import type { Model } from '../../providers/openai-model';
import { resumeText } from '../resume/exports';
import { rankOccupations } from './fit';
import { type Asker, keptMatching, keptWording } from './matches';
import { type Plan, roadmapCall } from './roadmap-prompt';
import { roadmaps } from './tables';

export function roadmapJob(model: Model, asker: Asker, { id, code, resumeId }: RoadmapRequest): Job {
  const { userId } = asker;
  let call: JsonCall<Plan> | undefined;
  let plan: Plan | undefined;

  return {
    async prepare(tx) {
      const matching = await keptMatching(tx, asker);
      const { result, interests, language } = matching;
      const ranked = rankOccupations(result.axes, interests.reading?.interests ?? null);
      const match = ranked.find(({ occupation }) => occupation.code === code);
      if (!match) throw new Refusal('bad_input', 'code: must be the code of a career match');

      const resume = (resumeId && (await resumeText(tx, userId, resumeId, { anonymous: true }))) || null;
      call = roadmapCall(match.occupation, resume, language.english);
      const career = (await keptWording(tx, matching))?.wording[code]?.title ?? match.occupation.title;
      await tx
        .insert(roadmaps)
        .values({ id, userId, code, career, fit: match.fit, resultId: result.id, usedResume: resume !== null });
    },

    async work(context) {
      if (!call) throw new OwnError('A roadmap was started before it was prepared');
      const answer = await model.askJson(context, call);
      if (answer === 'blocked') return 'blocked';
      plan = answer;
      return 'done';
    },

    async keep(tx, { state }) {
      if (state !== 'done' || !plan) return;
      const steps = plan.steps.map((step) => ({ ...step, done: false }));
      await tx.update(roadmaps).set({ career: plan.career, steps }).where(eq(roadmaps.id, id));
    },
  };
}
