import type { Settings } from '../core/settings';
import { openAiChat, type StreamChat } from './openai-chat';
import { connectOpenAi } from './openai-client';
import { type ImageModel, openAiImages } from './openai-images';
import { type AskJson, openAiJson } from './openai-json';
import { openAiTranscriber, type Transcribe } from './openai-transcription';

/** A call that fails rejects with a `WorkError`, and one that is aborted with its signal's reason. */
export interface Model extends ImageModel {
  streamChat: StreamChat;
  askJson: AskJson;
  transcribe: Transcribe;
}

/** OpenAI, or whichever compatible server the settings name. */
export function openAiModel(settings: Settings): Model {
  const server = connectOpenAi(settings);
  return {
    streamChat: openAiChat(server, settings),
    askJson: openAiJson(server, settings),
    transcribe: openAiTranscriber(server, settings),
    ...openAiImages(server, settings),
  };
}
