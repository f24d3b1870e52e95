import { Linking, Platform } from 'react-native';

/** Makes a Text or a Pressable open an address outside the app. On the web it becomes a real link. */
export function linkProps(href: string): object {
  if (Platform.OS === 'web') return { role: 'link', href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  // It rejects when the phone has no app for the address, such as no mail app.
  return { role: 'link', onPress: () => Linking.openURL(href).catch(() => {}) };
}
