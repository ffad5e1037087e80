import { findDays } from '../../dates/findDays.js';
import { wordLists } from '../../text/phrases.js';
import { isBareWish } from '../topics.js';
import { endsInPast } from '../turkish/verbs.js';

const { ownPromise, unreal, closing, ...signs } = wordLists('unspoken');

const ENOUGH_SIGNS = 2;

const taskAt = (clause, due, more) => ({
  kind: 'quote',
  strength: 'hint',
  words: clause.unaddressed,
  clause,
  clauses: [clause],
  when: due ? due.clause.text.slice(due.start, due.phraseEnd) : null,
  ...more,
});

/**
 * Some mail asks without any request. It wishes for something by a day ("salıya gelse…"), or shows
 * two signs: the writer is stuck, something is missing, it is the reader's turn, a deadline nears.
 */
export function unspokenTask(clauses, receivedOn) {
  const open = clauses.filter(
    (clause) => unreal.isIn(clause.folded) || !ownPromise.isIn(clause.folded),
  );
  const days = open.flatMap((clause) =>
    findDays(clause.text, receivedOn)
      .filter(
        ({ day, describes }) =>
          day >= receivedOn && !describes && (day > receivedOn || !endsInPast(clause.folded)),
      )
      .map((found) => ({ ...found, clause })),
  );
  const wished = days.find(({ clause }) => unreal.isIn(clause.folded));
  const deadline = days.find(({ isDeadline, clause }) => isDeadline || closing.isIn(clause.folded));
  const showing = (list) => open.find((clause) => list.isIn(clause.folded));
  const shown = Object.values(signs).map(showing).filter(Boolean);
  if (wished && (shown.length === 0 || !isBareWish(wished.clause.text, receivedOn)))
    return taskAt(wished.clause, wished);

  const turnsToReader = showing(signs.pleading) ?? showing(signs.readersPart);
  if (!wished && shown.length + Number(Boolean(deadline)) < ENOUGH_SIGNS + (turnsToReader ? 0 : 1))
    return null;

  const due = wished ?? deadline ?? days.at(-1);
  return taskAt(shown[0], due, {
    kind: 'unspoken',
    clauses: [...new Set([shown[0], due?.clause ?? shown[0]])],
  });
}
