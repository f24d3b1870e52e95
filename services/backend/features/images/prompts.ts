import type { ImageStyle } from '../../../contract/choices';

// The image models have no style parameter.
const STYLE_NOTES: Record<ImageStyle, string> = {
  none: '',
  logo: 'Style: a clean, flat vector logo, centred on a plain background.',
  portrait: 'Style: a photographic portrait with soft light and a shallow depth of field.',
  anime: 'Style: an anime illustration with crisp line art and cel shading.',
  wallpaper: 'Style: an edge-to-edge wallpaper with calm space and no text.',
  art: 'Style: an expressive fine-art painting with visible brushwork.',
};

const TRANSPARENT_LOGO_NOTE = 'Style: a clean, flat vector logo, centred, with nothing behind it.';

export function imagePrompt(typed: string, style: ImageStyle, transparent: boolean): string {
  const note = style === 'logo' && transparent ? TRANSPARENT_LOGO_NOTE : STYLE_NOTES[style];
  return `${typed}\n\n${note}`.trimEnd();
}

/** The original's style is not named again, since the instruction may be to change it. */
export function editPrompt(instruction: string): string {
  return `${instruction}\n\nKeep everything else in the picture as it is.`;
}
