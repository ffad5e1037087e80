import { readFileSync } from 'node:fs';

/** By language. `{name}` is a blank to fill, and `[siz|sen]` the polite and the familiar wording. */
export const REPLIES = JSON.parse(readFileSync(new URL('../words/replies.json', import.meta.url)));

export const inRegister = (wording, isFamiliar) =>
  wording.replace(/\[([^|\]]*)\|([^\]]*)\]/g, isFamiliar ? '$2' : '$1');

export const filled = (wording, blanks) =>
  wording
    .replace(/\{(\w+)\}/g, (_blank, name) => blanks[name] ?? '')
    .replace(/ +/g, ' ')
    .replace(/^ | $/gm, '');

/** A situation's three wordings as drafts. */
export const asDrafts = (byTone, greeting, write = (wording) => wording) =>
  Object.entries(byTone).map(([tone, wording]) => ({
    tone,
    body: `${greeting},\n\n${write(wording)}`,
  }));
