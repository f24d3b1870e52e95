import OpenAI, { toFile } from 'openai';
import { storable } from '../../contract/limits';
import { WorkError } from '../core/log';
import type { Settings } from '../core/settings';
import type { WorkContext } from '../core/work';
import { usageOf } from './openai-answers';
import type { ModelServer } from './openai-client';
import { asWorkError } from './openai-errors';
import type { ModelFile } from './openai-messages';

export interface Recording extends ModelFile {
  /** The provider tells the format by the extension, so it must match the bytes, as in `speech.m4a`. */
  name: string;
  /** A hint, as any language tag. One that the provider cannot use, such as `auto`, is left out. */
  language?: string;
}

/** Gives the words, trimmed. They are empty when the model heard none. */
export type Transcribe = (work: WorkContext, recording: Recording) => Promise<string>;

/** Transcribers take two-letter ISO 639-1 codes only. `Intl` renames the old codes that Android uses, such as `iw`. */
function twoLetterCodeOf(tag = ''): string | undefined {
  const letters = tag.match(/^[a-z]{2}(?![a-z])/i)?.[0];
  return letters && Intl.getCanonicalLocales(letters)[0]?.match(/^[a-z]{2}\b/)?.[0];
}

export function openAiTranscriber({ client }: ModelServer, settings: Settings): Transcribe {
  const model = settings.OPENAI_TRANSCRIPTION_MODEL;
  // Whisper and the servers that copy it take one code, and gpt-transcribe a list.
  const hintOf = (code: string): object =>
    model.includes('gpt-transcribe') ? { languages: [code] } : { language: code };

  return async ({ signal, onUsage }, { bytes, name, type, language }) => {
    const file = await toFile(bytes, name, { type });
    const send = (hint?: object): Promise<OpenAI.Audio.Transcription> =>
      client.audio.transcriptions.create({ model, file, response_format: 'json', ...hint }, { signal });
    const code = twoLetterCodeOf(language);
    try {
      const { text, usage } = await send(code ? hintOf(code) : undefined).catch((error: unknown) => {
        // No model knows every language by its code, and it can still listen without the hint.
        if (code && error instanceof OpenAI.BadRequestError) return send();
        throw error;
      });
      onUsage(usageOf(model, usage));
      if (typeof text !== 'string') throw new WorkError('the answer has no transcript');
      return storable(text).trim();
    } catch (error) {
      throw asWorkError(error, signal);
    }
  };
}
