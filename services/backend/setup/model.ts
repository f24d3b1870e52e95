import type { Settings } from '../core/settings';
import { openAiChat, type StreamChat } from '../providers/openai-chat';
import { createOpenAi } from '../providers/openai-client';
import { type GenerateImage, openAiImages } from '../providers/openai-images';
import type { OnClose } from './on-close';

export interface ModelProviders {
  model: { streamChat: StreamChat; generateImage: GenerateImage };
  /** Who receives prompts. Null for the stand-in. */
  modelProvider: string | null;
}

export async function chooseModel(settings: Settings, onClose: OnClose): Promise<ModelProviders> {
  let url = settings.OPENAI_BASE_URL;
  let modelProvider: string | null = settings.MODEL_PROVIDER_NAME ?? (url ? new URL(url).hostname : 'OpenAI');
  if (!url && !settings.OPENAI_API_KEY) {
    const standIn = await (await import('../stand-ins/model')).startModelStandIn();
    onClose(standIn.close);
    url = standIn.url;
    modelProvider = null;
  }
  const client = createOpenAi(url, settings.OPENAI_API_KEY);
  return {
    model: { streamChat: openAiChat(client, settings), generateImage: openAiImages(client, settings) },
    modelProvider,
  };
}
