import fc from 'fast-check';
import { expect, test } from 'vitest';
import { directIdOf, isDirectId } from '../src/chat/directId.js';
import { findMentions, mentionInProgress, mentionNameOf } from '../src/chat/mentions.js';
import { withReaction } from '../src/chat/rules.js';
import { id } from '../src/schemas/fields.js';

const members = ['Ali Can', 'Ali Can Işık', 'İrem Çelik'].map((name, index) => ({
  id: name,
  displayName: name,
  email: `uye${index}@poyraz.example`,
}));
const mentioned = (text) => findMentions(text, members).flatMap(({ userIds }) => userIds);

test('a pair has one valid id, whoever asks, and no other pair has it', () => {
  const trio = fc.uniqueArray(fc.uuid(), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(trio, ([first, second, third]) => {
      const pairId = id.parse(directIdOf(first, second));
      expect(isDirectId(pairId)).toBe(true);
      expect(directIdOf(second, first)).toBe(pairId);
      expect(directIdOf(first, third)).not.toBe(pairId);
    }),
  );
});

test.each([
  ['@Ali Can Işık geldi', ['Ali Can Işık']],
  ['(@ALİ CAN), @irem celik’e sor', ['Ali Can', 'İrem Çelik']],
  ['@Ali Canan, posta@herkes.example, @herkesler', []],
  ['@herkes', members.map((member) => member.id)],
])('%s mentions %j', (text, expected) => expect(mentioned(text)).toEqual(expected));

test('a mention is found, to the letter, whatever stands around it', () => {
  const filler = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(filler, fc.constantFrom(...members), filler, (before, member, after) => {
      const text = `${before} @${member.displayName}, ${after}`;
      const [{ start, end, userIds }] = findMentions(text, members);
      expect([text.slice(start, end), userIds]).toEqual([`@${member.displayName}`, [member.id]]);
    }),
  );
});

test('of two members with one name, the picked one alone is mentioned', () => {
  const all = [
    ...members,
    { id: 'namesake', displayName: 'ALİ CAN', email: 'ali2@poyraz.example' },
  ];
  const names = all.map((member) => mentionNameOf(member, all));
  expect(names).toEqual(['Ali Can (uye0)', 'Ali Can Işık', 'İrem Çelik', 'ALİ CAN (ali2)']);
  names.forEach((name, index) =>
    expect(findMentions(`@${name} bakar mısın?`, all)).toEqual([
      { start: 0, end: name.length + 1, userIds: [all[index].id] },
    ]),
  );
  expect(findMentions('@Ali Can (acil)', all)[0].userIds).toEqual(['Ali Can', 'namesake']);
});

test('a mention is in progress for two words after an @ that starts a word', () => {
  const typedIn = (text) => mentionInProgress(text, text.length)?.typed;
  expect(['@', 'a @İr', '@Ali C', '@Ali Can ', 'a@b'].map(typedIn)).toEqual([
    '',
    'İr',
    'Ali C',
    undefined,
    undefined,
  ]);
});

test("reactions hold each user's last wish once, and no empty emoji", () => {
  const wish = fc.record({
    emoji: fc.constantFrom('👍', '🎉'),
    userId: fc.constantFrom('a', 'b'),
    on: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(wish), (wishes) => {
      const reactions = Object.entries(wishes.reduce(withReaction, {}));
      const last = new Map(wishes.map(({ emoji, userId, on }) => [emoji + userId, on]));
      const held = reactions.flatMap(([emoji, userIds]) => userIds.map((user) => emoji + user));
      expect(held.sort()).toEqual([...last.keys()].filter((key) => last.get(key)).sort());
      expect(reactions.every(([, userIds]) => userIds.length > 0)).toBe(true);
    }),
  );
});
