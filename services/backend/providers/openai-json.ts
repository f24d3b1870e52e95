import { zodResponseFormat } from 'openai/helpers/zod';
import type { z } from 'zod';
import { storable } from '../../contract/limits';
import { WorkError } from '../core/log';
import type { Settings } from '../core/settings';
import type { WorkContext } from '../core/work';
import { finishOf, isRefusal, textOf, usageOf } from './openai-answers';
import type { ModelServer } from './openai-client';
import { ModelError, orBlocked } from './openai-errors';
import { completionRequest, type Prompt, type PromptMessage } from './openai-messages';

export interface JsonCall<Answer> extends Prompt {
  /** Up to 64 letters, digits, `_` or `-`. */
  name: string;
  /** An object with no optional fields (make them nullable) and no transforms. */
  schema: z.ZodType<Answer>;
}

/** Rejects when the answer is cut or does not fit the schema. */
export type AskJson = <Answer extends object>(work: WorkContext, call: JsonCall<Answer>) => Promise<Answer | 'blocked'>;

/** Some compatible servers ignore `response_format`, so the prompt gives the shape too. */
function withShape(messages: PromptMessage[], schema: unknown): PromptMessage[] {
  const shape = `Answer with one JSON object that fits this JSON Schema, and nothing else:\n${JSON.stringify(schema)}`;
  const [first, ...rest] = messages;
  // Several chat templates allow only one system message.
  if (first?.role === 'system') return [{ role: 'system', content: `${first.content}\n\n${shape}` }, ...rest];
  return [{ role: 'system', content: shape }, ...messages];
}

/** A model that isn't held to the schema may put a sentence or a code fence around its object. */
function parseObject(text: string): unknown {
  const json = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
  try {
    return JSON.parse(json, (_, value: unknown) => (typeof value === 'string' ? storable(value) : value));
  } catch {
    throw new WorkError('the answer is not JSON');
  }
}

export function openAiJson(server: ModelServer, settings: Settings): AskJson {
  return ({ userId, signal, onUsage }, { name, schema, messages, maxTokens }) => {
    const format = zodResponseFormat(schema, name);
    const prompt = { messages: withShape(messages, format.json_schema.schema), maxTokens };
    const request = { ...completionRequest(server, settings, userId, prompt), response_format: format };

    return orBlocked(signal, async () => {
      const completion = await server.client.chat.completions.create(request, { signal });
      onUsage(usageOf(request.model, completion.usage));
      if ('error' in completion && completion.error) throw new ModelError(undefined, completion.error);
      const choice = completion.choices?.[0];
      if (!choice) throw new WorkError('the answer has no message');
      const message = choice.message ?? {};
      const finish = isRefusal(message) ? 'blocked' : finishOf(choice.finish_reason ?? 'stop');
      if (finish === 'blocked') return 'blocked';
      if (finish === 'length') throw new WorkError('the answer reached the token limit', 'cut_off');

      const { success, data, error } = schema.safeParse(parseObject(textOf(message.content)));
      if (success) return data;
      // Zod's own messages can quote the answer.
      const faults = error.issues.slice(0, 3).map(({ path, code }) => `${path.join('.')} ${code}`);
      throw new WorkError(`the answer does not fit the schema ${name}: ${faults.join(', ')}`);
    });
  };
}
