import type { Settings } from '../core/settings';
import { type Model, openAiModel } from '../providers/openai-model';
import type { OnClose } from './on-close';

export interface ModelProviders {
  model: Model;
  /** Who receives prompts. Null for the stand-in. */
  modelProvider: string | null;
}

export async function chooseModel(settings: Settings, onClose: OnClose): Promise<ModelProviders> {
  const { OPENAI_BASE_URL: url, OPENAI_API_KEY: key, MODEL_PROVIDER_NAME: name } = settings;
  if (url || key) {
    return { model: openAiModel(settings), modelProvider: name ?? (url ? new URL(url).hostname : 'OpenAI') };
  }
  const standIn = await (await import('../stand-ins/model')).startModelStandIn();
  onClose(standIn.close);
  // The stand-in speaks OpenAI's own protocol, so the demo sends what production would.
  const model = openAiModel({ ...settings, OPENAI_BASE_URL: standIn.url, OPENAI_GATEWAY: true });
  return { model, modelProvider: null };
}
