/** The facets of the logo (common/look/logo.svg), as colour and outline. It is never recoloured. */
export const craneFacets = [
  ['#0C86A3', 'M47 19 78 56 52 76Z'],
  ['#0F9BB8', 'M124 49 85 103 72 86Z'],
  ['#45DDF4', 'M28 36 52 76 54 90 41 103 23 48Z'],
  ['#16BCD9', 'M28 36 23.3 48 4 56 20 39Z'],
  ['#12A5C2', 'M52 76 72 98 64 112 41 103Z'],
  ['#0B7490', 'M52 76 76 86 85 103 64 112Z'],
  ['#17CBE8', 'M98 13 85 103 52 76Z'],
  ['#8BEDFB', 'M98 13 68.5 89.5 52 76Z'],
];
