import { readFileSync } from 'node:fs';

const words = JSON.parse(readFileSync(new URL('words.json', import.meta.url)));

/** Matches folded text in which a word starts with one of the stems. */
const anyOf = (stems) => new RegExp(`\\b(${stems.join('|')})`);

export const FREE_MAIL = new Set(words.freeMail);
export const ROLES = new Set(words.roles);
export const MONEY = anyOf(words.money);
export const ACCOUNT = anyOf(words.account);
export const CHANGED = anyOf(words.changed);
export const DENIED = anyOf(words.denied);
