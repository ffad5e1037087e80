const collator = new Intl.Collator('tr', { sensitivity: 'accent', numeric: true });

/** The form that every search compares: "IŞIK", "ışık" and "isik" fold alike. */
export function fold(text) {
  return text.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '').replaceAll('ı', 'i');
}

export const compareTurkish = (left, right) => collator.compare(left, right);

export const upperTurkish = (text) => text.toLocaleUpperCase('tr');

export const capitalise = (text) => upperTurkish(text.slice(0, 1)) + text.slice(1);
