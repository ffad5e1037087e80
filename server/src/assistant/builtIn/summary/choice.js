import { worthOf } from './facts.js';
import { LONGEST } from './pieces.js';

export const MOST_PASSAGES = 3;
const MOST_CANDIDATES = 16;
// In the same unit as the worth of facts.
const COSTS = { letter: 0.65, passage: 6, torn: 20, leaning: 60, filler: 60 };

export const follows = (piece, previous) => previous?.clause.index === piece.clause.index - 1;

const isListed = ({ clause }) => clause.sentence.isField || clause.sentence.isItem;

/** Neighbouring clauses of one sentence, or lines of one list, make one passage. */
function passagesOf(pieces) {
  const passages = [];
  for (const [at, piece] of pieces.entries()) {
    const previous = pieces[at - 1];
    const inSentence =
      follows(piece, previous) &&
      !piece.clause.opensSentence &&
      !piece.isReported &&
      !previous.isReported;
    const inList =
      previous &&
      isListed(piece) &&
      (isListed(previous) || (previous.clause.items.includes(piece.clause) && !piece.task));
    const isNextRequest =
      piece.isReported &&
      previous?.isReported &&
      !piece.leans &&
      piece.clause.sentence.language === 'tr';
    if (inSentence || inList || isNextRequest) passages.at(-1).push(piece);
    else passages.push([piece]);
  }
  return passages;
}

function valueOf(pieces) {
  const length = pieces.reduce((sum, piece) => sum + piece.text.length + 2, -2);
  const passages = passagesOf(pieces);
  if (length > LONGEST || passages.length > MOST_PASSAGES) return -Infinity;
  const alone = pieces.filter((piece, at) => !follows(piece, pieces[at - 1]));
  return (
    worthOf(pieces) +
    Math.max(...passages.map(([piece]) => piece.row)) -
    COSTS.letter * length -
    COSTS.passage * passages.length -
    COSTS.filler * pieces.filter((piece) => piece.isFiller).length -
    COSTS.torn * alone.filter((piece) => !piece.clause.opensSentence && !piece.task).length -
    COSTS.leaning * alone.filter((piece) => piece.leans).length
  );
}

/** Adds the piece that tells most for its length, for as long as one is worth its length. */
export function choosePassages(pieces) {
  const candidates = pieces
    .map((piece) => ({ piece, value: valueOf([piece]) }))
    .sort((left, right) => right.value - left.value)
    .slice(0, MOST_CANDIDATES);
  let best = { chosen: [candidates[0].piece], value: candidates[0].value };
  for (let size = 1; size === best.chosen.length; size += 1) {
    const { chosen } = best;
    for (const { piece } of candidates.filter((each) => !chosen.includes(each.piece))) {
      const more = [...chosen, piece].sort((left, right) => left.clause.index - right.clause.index);
      const value = valueOf(more);
      if (value > best.value) best = { chosen: more, value };
    }
  }
  return passagesOf(best.chosen);
}
