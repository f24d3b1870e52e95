import { Share } from 'react-native';
import { shareBytes } from './export';

/** Opens the share sheet with the text itself. A browser that has no share sheet downloads it under `title`. */
export async function shareText(title: string, text: string): Promise<void> {
  await Share.share({ message: text }).catch((error: Error) => {
    const wasDismissed = error.name === 'AbortError';
    const bytes = new TextEncoder().encode(text);
    return wasDismissed ? undefined : shareBytes({ title, extension: 'txt', mediaType: 'text/plain', bytes });
  });
}
