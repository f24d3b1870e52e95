import { isUncertain } from '@/services/api/http';
import { creditsMoved } from '../credits/balance';
import type { UserScope } from '../session/user-scope';
import { mayAskModel } from './model-gate';
import { idFor, OPEN_ACTIONS, recordRequest } from './open-actions';
import { progressOf, refusalOf } from './progress';
import type { PaidTool } from './tool';
import { checkAction, markArrived } from './tracking';

export interface Accepted<Answer> {
  id: string;
  /** Missing when it was lost on the way, and a check then found the action. */
  answer?: Answer;
}

async function send<Input, Answer>(
  scope: UserScope,
  tool: PaidTool<Input, Answer>,
  id: string,
  input: Input,
): Promise<Accepted<Answer>> {
  const hasArrived = (): boolean => OPEN_ACTIONS.get(scope, id)?.arrived ?? false;
  const isRepeat = OPEN_ACTIONS.get(scope, id) !== undefined;
  recordRequest(scope, tool, id, input);
  let answer: Answer;
  try {
    answer = await tool.send(scope, { ...input, id });
  } catch (error) {
    if (isUncertain(error) || isRepeat) {
      if (await checkAction(scope, id).catch(hasArrived)) return { id };
    } else OPEN_ACTIONS.set(scope, id, undefined);
    throw error;
  }
  await markArrived(scope, id, answer);
  return { id, answer };
}

/**
 * Sends a paid request, unless one from the same place is on its way. It gives nothing when the server is not known to
 * have taken it; the place's progress then says why.
 */
export async function startAction<Input, Answer>(
  scope: UserScope,
  tool: PaidTool<Input, Answer>,
  place: string,
  input: Input,
): Promise<Accepted<Answer> | undefined> {
  if (!(await mayAskModel(scope))) return;
  const progress = progressOf(scope);
  const last = progress.getState()[place];
  if (last && !last.refusal) return;

  const request = { ...input, id: idFor(scope, tool, input) };
  progress.setState({ [place]: { request } });
  try {
    const accepted = await send(scope, tool, request.id, input);
    progress.setState({ [place]: undefined });
    return accepted;
  } catch (error) {
    progress.setState({ [place]: { request, refusal: refusalOf(error) } });
    creditsMoved(scope.queries);
  }
}
