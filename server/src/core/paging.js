import { invalid } from './errors.js';

/**
 * Turns `limit + 1` rows into `{ items, nextCursor }`.
 * `positionOf` gives a row's sort key, which `readCursor` hands back on the next call.
 */
export function toPage(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  const position = rows.length > limit && JSON.stringify(positionOf(items.at(-1)));
  return { items, nextCursor: position ? Buffer.from(position).toString('base64url') : null };
}

export const wholeList = (items) => ({ items, nextCursor: null });

export function readCursor(cursor, schema) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalid('cursor', 'Sayfa bilgisi geçersiz');
  }
}
