import OpenAI from 'openai';

const SAFETY_CODES = ['invalid_prompt', 'moderation_blocked', 'content_policy_violation', 'content_filter'];

export function isSafetyBlock(error: unknown): boolean {
  return error instanceof OpenAI.APIError && SAFETY_CODES.includes(error.code ?? '');
}

export function createOpenAi(baseURL: string | undefined, apiKey: string | undefined): OpenAI {
  return new OpenAI({
    baseURL: baseURL ?? 'https://api.openai.com/v1',
    // Local servers need no key, but the client insists on one.
    apiKey: apiKey ?? 'none',
    // A retry may be billed twice, and its wait cannot be stopped. The user gets a refund and a Retry button.
    maxRetries: 0,
    // The runner's deadline is the one that counts.
    timeout: 3_600_000,
    // Its debug log would hold prompts.
    logLevel: 'off',
  });
}
