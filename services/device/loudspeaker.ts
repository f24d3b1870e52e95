import { Platform } from 'react-native';
import { allowRecording } from './recorder';
import type { PrepareSpeech } from './voice-adapters';

export const prepareSpeech: PrepareSpeech = async (language) => {
  await allowRecording(false);
  // On Android, expo-speech takes the whole tag for the language, and so finds no voice for `pt-BR`.
  return Platform.OS === 'android' ? language?.split('-')[0] : language;
};
