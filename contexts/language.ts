import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';
import { storage } from '@/services/device/storage';
import { i18n, type LanguageChoice, languageFor } from '@/services/i18n';

const KEY = 'language';

initReactI18next.init(i18n);

/** It belongs to the device, so it also holds on the sign-in screen. */
export const useLanguageChoice = create<LanguageChoice>(() => 'device');

export async function restoreLanguage(): Promise<void> {
  useLanguageChoice.setState((await storage.read<LanguageChoice>(KEY)) ?? 'device');
}

export function chooseLanguage(choice: LanguageChoice): void {
  useLanguageChoice.setState(choice);
  void storage.write(KEY, choice);
}

export function useAppliedLanguage(): void {
  const preferred = useLocales().map(({ languageCode }) => languageCode);
  const language = languageFor(useLanguageChoice(), preferred);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
