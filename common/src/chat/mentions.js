import { fold } from '../turkish.js';

/** What follows the @ to call on every member. */
export const EVERYONE = 'herkes';

const WORD_PART = /[\p{L}\p{N}]/u;

const startsWord = (text, index) => !WORD_PART.test(text[index - 1] ?? '');

const endsWord = (text, index) => index <= text.length && !WORD_PART.test(text[index] ?? '');

const tagOf = ({ email }) => ` (${email.split('@')[0]})`;

/** What follows the @ to call on one member. Namesakes are told apart by their mailboxes. */
export function mentionNameOf(member, members) {
  const name = fold(member.displayName);
  const shared = members.some(
    ({ id, displayName }) => id !== member.id && fold(displayName) === name,
  );
  return member.displayName + (shared ? tagOf(member) : '');
}

/**
 * The `{ start, end, userIds }` of each "@Ayşe Demir" or "@herkes" in a text. Mentions are plain
 * text, so that they read well wherever the message is shown. The longest name that fits wins.
 */
export function findMentions(text, members) {
  if (!text.includes('@')) return [];
  const idsByName = new Map([[EVERYONE, members.map(({ id }) => id)]]);
  for (const { id, displayName } of members) {
    const name = fold(displayName);
    idsByName.set(name, [...(idsByName.get(name) ?? []), id]);
  }
  const lengths = [...new Set([...idsByName.keys()].map((name) => name.length))].sort(
    (left, right) => right - left,
  );

  const byId = new Map(members.map((member) => [member.id, member]));

  const mentions = [];
  for (const { index: start } of text.matchAll(/@/g)) {
    if (!startsWord(text, start) || start < mentions.at(-1)?.end) continue;
    const idsUpTo = (end) => endsWord(text, end) && idsByName.get(fold(text.slice(start + 1, end)));
    const end = lengths.map((length) => start + 1 + length).find(idsUpTo);
    if (!end) continue;
    const userIds = idsUpTo(end);
    const tagged =
      userIds !== idsByName.get(EVERYONE) &&
      userIds.map((id) => byId.get(id)).find((member) => text.startsWith(tagOf(member), end));
    mentions.push(
      tagged
        ? { start, end: end + tagOf(tagged).length, userIds: [tagged.id] }
        : { start, end, userIds },
    );
  }
  return mentions;
}

/** The `{ start, typed }` of a mention that is being written just before the caret, if any. */
export function mentionInProgress(text, caret) {
  const match = text.slice(0, caret).match(/@((?:[^\s@]+ )?[^\s@]*)$/);
  return match && startsWord(text, match.index) ? { start: match.index, typed: match[1] } : null;
}
