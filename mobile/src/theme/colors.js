import tokens from '@turna/common/look/tokens.json';

export const palettes = tokens;

/** A token's colour at an opacity from 0 to 1. */
export const faded = (hex, opacity) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** The tokens for text and for the soft fill under it, in one of the six hues or 'neutral'. */
export function tonesOf(hue) {
  if (hue === 'neutral') return { ink: 'textSoft', fill: 'raised' };
  return { ink: hue === 'accent' ? 'accentText' : hue, fill: `${hue}Soft` };
}

export const shadowsOf = (scheme) => ({
  floating: `0 8px 24px ${faded(tokens.dark.bg, scheme === 'dark' ? 0.6 : 0.12)}`,
  glow: `0 6px 20px ${faded(tokens.dark.accent, 0.28)}`,
  focus: `0 0 0 3px ${faded(tokens.dark.accent, 0.2)}`,
});
