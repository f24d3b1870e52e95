import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { CONTENT_WIDTH, PALETTES, RADII, TYPE } from './components/ui/tokens';

function mapEntries<From, To>(
  source: Record<string, From>,
  map: (name: string, value: From) => [string, To],
): Record<string, To> {
  return Object.fromEntries(Object.entries(source).map(([name, value]) => map(name, value)));
}

const rem = (points: number): string => `${points / 16}rem`;
const variables = (palette: Record<string, string>): Record<string, string> =>
  mapEntries(palette, (name, colour) => [`--${name}`, colour]);

export default {
  content: ['components/**/*.tsx'],
  presets: [nativewind],
  // With 'media', NativeWind throws in the web's dev server. The palette follows the system either way: no class has `dark:`.
  darkMode: process.env.NATIVEWIND_OS === 'web' ? 'class' : 'media',
  // react-native-web has a reset of its own, and Tailwind's would grey out an empty field.
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: 'rgba(0,0,0,0.45)',
      ...mapEntries(PALETTES.light, (name) => [name, `var(--${name})`]),
    },
    // Type is in rem and space in px, so that a browser's text size changes text alone, as a phone's does.
    fontSize: mapEntries(TYPE, (name, [size, line]) => [name, [rem(size), rem(line)]]),
    spacing: Object.fromEntries(Array.from({ length: 193 }, (_, half) => [half / 2, `${half * 2}px`])),
    borderRadius: { full: '999px', ...mapEntries(RADII, (name, radius) => [name, `${radius}px`]) },
    extend: { maxWidth: { content: `${CONTENT_WIDTH}px` } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
