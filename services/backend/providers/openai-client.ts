import OpenAI from 'openai';
import type { Settings } from '../core/settings';

export interface ModelServer {
  client: OpenAI;
  /** Only OpenAI gets the fields that are its own. Strict compatible servers refuse a request that has them. */
  isOpenAi: boolean;
}

export function connectOpenAi(settings: Settings): ModelServer {
  const baseURL = settings.OPENAI_BASE_URL ?? 'https://api.openai.com/v1';
  const client = new OpenAI({
    baseURL,
    // Local servers need no key, but the client insists on one.
    apiKey: settings.OPENAI_API_KEY ?? 'none',
    // A retry may be billed twice, and its wait cannot be stopped. The user gets a refund and a Retry button.
    maxRetries: 0,
    // The runner's deadline is the one that counts.
    timeout: 3_600_000,
    // Its debug log would hold prompts.
    logLevel: 'off',
  });
  // Regional addresses look like eu.api.openai.com.
  const isOpenAiHost = /(^|\.)api\.openai\.com$/.test(new URL(baseURL).hostname);
  return { client, isOpenAi: isOpenAiHost || settings.OPENAI_GATEWAY };
}
