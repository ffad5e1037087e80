import { compile } from 'css-select';
import { isTag } from 'domhandler';
import { DomUtils } from 'htmlparser2';

const READING_WIDTH = 760;
// One selector such as "a ~ b ~ c ~ d" could take hours. Past this many steps, rules still reach
// the reader but are no longer reasoned about.
const MOST_STEPS = 5_000_000;

function holdsOnScreen(media) {
  return media.split(',').some((query) => {
    const bound = (side) => Number(query.match(`${side}(?:-device)?-width\\s*:\\s*(\\d+)px`)?.[1]);
    return !(/print/i.test(query) || bound('min') > READING_WIDTH || bound('max') < READING_WIDTH);
  });
}

/** True for a rule that holds only on a narrower or wider screen than the one that is reasoned about. */
export const isForOtherWidth = ({ media }) =>
  !media.every(holdsOnScreen) && !media.some((query) => /print/i.test(query));

function matcherOf(selector, adapter) {
  try {
    return compile(selector, { adapter });
  } catch {
    // Pseudo-elements and vendors' own selectors, which style no element of the tree.
    return () => false;
  }
}

/** A function that gives the declarations which `rules` set on an element, the weakest first. */
export function matchRules(rules) {
  let steps = 0;
  const mayStep = (count = 1) => (steps += count) <= MOST_STEPS;
  const adapter = { ...DomUtils, isTag: (node) => mayStep() && isTag(node) };
  const matchers = rules
    .filter(({ media }) => media.every(holdsOnScreen))
    .flatMap(({ selectors, declarations }) =>
      selectors.map((selector) => ({ ...selector, declarations })),
    )
    .sort((one, other) => one.weight - other.weight)
    .map(({ text, declarations }) => ({ matches: matcherOf(text, adapter), declarations }));

  return (element) =>
    mayStep(matchers.length)
      ? matchers
          .filter(
            ({ matches, declarations }) =>
              steps <= MOST_STEPS && matches(element) && mayStep(declarations.length),
          )
          .flatMap(({ declarations }) => declarations)
      : [];
}
