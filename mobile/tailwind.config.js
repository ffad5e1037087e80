const { join } = require('node:path');
const tokens = require('@turna/common/look/tokens.json');

const mapTokens = (theme, toEntry) => Object.fromEntries(Object.entries(theme).map(toEntry));
const channelsOf = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(' ');
const variablesOf = (theme) => mapTokens(theme, ([name, hex]) => [`--${name}`, channelsOf(hex)]);

module.exports = {
  content: [join(__dirname, 'src/**/*.js')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: true },
  // Else a browser sets fifty variables on every element, which makes all restyling slow.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: 'rgb(0 0 0 / 0.67)',
      ...mapTokens(tokens.dark, ([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
    },
    borderRadius: {
      none: '0',
      tail: '6px',
      thumb: '10px',
      field: '14px',
      card: '18px',
      sheet: '24px',
      full: '9999px',
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variablesOf(tokens.light), '.dark:root': variablesOf(tokens.dark) }),
  ],
};
