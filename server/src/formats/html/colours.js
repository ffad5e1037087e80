import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import names from 'colord/plugins/names';

extend([a11y, names]);

// Gives a contrast above 4.5 on every dark surface of the app.
const LEAST_LUMINANCE = 0.35;
const LEAST_SATURATION = 20;
const NO_FILL = /^(none|transparent|inherit|initial|unset|window|0 0)$/;

export const isFill = (value) =>
  Boolean(value) && !NO_FILL.test(value) && colord(value).alpha() > 0;

export const lookAlike = (one, other) =>
  colord(one).isValid() && colord(other).isValid() && colord(one).contrast(other) < 1.05;

export const isClear = (value) => colord(value).alpha() < 0.1;

/** A text colour for the dark theme: the same hue, made light enough. Greys become the theme's own ink. */
export function onDark(value) {
  if (value === 'inherit') return value;
  let colour = colord(value);
  if (colour.toHsl().s < LEAST_SATURATION) return 'var(--ink)';
  while (colour.luminance() < LEAST_LUMINANCE) colour = colour.lighten(0.05);
  return colour.toHex();
}
