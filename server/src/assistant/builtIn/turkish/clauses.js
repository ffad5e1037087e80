import { wordLists } from '../../text/phrases.js';
import { commandOf, isSurelyCommand, isSurelyFinite, mayBeFinite } from './verbs.js';

const { predicates, connectives, embedding } = wordLists('verbs');
const { afterCommand } = wordLists('turkishAsks');

export const isPredicate = (word, previous) =>
  predicates.is(word.key === 'uzere' ? `${previous?.key} uzere` : word.key) ||
  mayBeFinite(word.key) ||
  Boolean(commandOf(word, previous));

/**
 * The indexes of the words that end a clause. Turkish closes each clause with its predicate, so a
 * comma ends one only after a predicate, and a sure verb ends one even where no comma was typed.
 */
export function clauseEnds(words) {
  const closes = (at) => {
    const trails = at > 0 && !words[at - 1].mark && afterCommand.is(words[at].key);
    return (
      isPredicate(words[at], words[at - 1]) || (trails && isPredicate(words[at - 1], words[at - 2]))
    );
  };
  const hasPredicateFrom = (start) => words.findLast((_word, at) => at >= start && closes(at));

  return [...words.keys()].filter((at) => {
    const [{ key, mark }, next] = [words[at], words[at + 1]];
    if (!next) return false;
    const isLinked = connectives.is(next.key) || /^(d[ae]|ona)$/.test(next.key);
    if (!mark && !isLinked) {
      const isSure =
        (at > 0 && isSurelyCommand(words[at], words[at - 1])) ||
        (isSurelyFinite(key) && hasPredicateFrom(at + 2));
      return isSure && !embedding.is(next.key) && !afterCommand.is(next.key);
    }
    if (mark === ';')
      return (
        closes(at) ||
        (words.length - at > 2 &&
          at > 1 &&
          !/m[ae](n[iu]z[iu]?|s[iu](n[iu])?)$|^(olup|uzere|icin|ile)$/.test(key))
      );
    // "İmzalanmış, kaşeli form" and "düzeltilmiş ve onaylı liste" only describe a noun.
    const mayDescribe =
      /(m[iu]s|[ae]c[ae]k)$/.test(key) ||
      (predicates.is(key) && !/^(var|yok|lazim|m[iu].*|ekte|sende)$/.test(key));
    if (!closes(at) || (mayDescribe && (at === 0 || next.key === 've'))) return false;
    if (/^m[iu]$/.test(key) && words.slice(at + 1).some((word) => /^m[iu]$/.test(word.key)))
      return false;
    if (mark) return /^[,:–—-]$/.test(mark);
    if (connectives.is(next.key)) return next.key !== 'sonra' || isSurelyFinite(key);
    return at > 0 && Boolean(commandOf(words[at], words[at - 1]));
  });
}
