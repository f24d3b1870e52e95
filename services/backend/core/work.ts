/** What a provider says that one call used. */
export interface Usage {
  model: string;
  inputTokens?: number;
  outputTokens?: number;
  seconds?: number;
}

/** Every call to a model takes this: whose work it is, what ends it, and where its usage goes. */
export interface WorkContext {
  userId: string;
  signal: AbortSignal;
  onUsage(usage: Usage): void;
}
