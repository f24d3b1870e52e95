import { Platform, View } from 'react-native';

/**
 * Puts its children one under another. Every delta of a reply passes through several of these, and in a browser a plain block
 * is far cheaper to draw and lay out than react-native-web's flex View. A Text inside it needs `web:block`.
 */
export const Stack = (Platform.OS === 'web' ? 'div' : View) as typeof View;
