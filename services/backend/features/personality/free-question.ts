import type { Core } from '../../core';
import { Refusal } from '../../core/http/errors';
import type { JsonCall } from '../../providers/openai-json';
import type { Model } from '../../providers/openai-model';

interface Caller {
  userId: string;
  deadlineSeconds: number;
  /** The prompt holds nothing that the user wrote, so the provider need not know whose type it is about. */
  anonymous?: boolean;
}

/** Asks within the user's daily limit. Refuses with `daily_limit`, or with `unavailable` when the model fails. */
export function askForFree<Answer extends object>(
  { freeCalls }: Core,
  model: Model,
  { userId, deadlineSeconds, anonymous }: Caller,
  call: JsonCall<Answer>,
): Promise<Answer | 'blocked'> {
  return freeCalls
    .run({ userId, deadlineSeconds, tool: call.name }, (work) =>
      model.askJson(anonymous ? { ...work, userId: 'anonymous' } : work, call),
    )
    .catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal('unavailable', 'The model did not answer. Try again.');
    });
}
