import { maxSpeechInputLength, speak as say, stop } from 'expo-speech';
import { prepareSpeech } from './loudspeaker';

let latest: object | undefined;

/** A device that cannot speak has nothing to stop, so this never rejects. */
export async function stopSpeaking(): Promise<void> {
  latest = undefined;
  await stop().catch(() => {});
}

/** Takes the place of whatever is being said. It resolves when that is over, for whichever reason. */
export async function speak(words: string, language: string | undefined): Promise<void> {
  const stopped = stopSpeaking();
  const mine = (latest = {});
  const [tag] = await Promise.all([prepareSpeech(language), stopped]);
  if (latest !== mine) return;
  // A longer text would be dropped without any callback.
  const text = words.slice(0, maxSpeechInputLength - 1);
  await new Promise<void>((over) => say(text, { language: tag, onDone: over, onStopped: over, onError: () => over() }));
}
