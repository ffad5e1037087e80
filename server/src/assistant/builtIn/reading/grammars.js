import { wordLists } from '../../text/phrases.js';
import * as englishAsks from '../english/asks.js';
import * as englishWording from '../english/wording.js';
import * as turkishAsks from '../turkish/asks.js';
import { clauseEnds } from '../turkish/clauses.js';
import { isUnturnable } from '../turkish/doubt.js';
import * as turkishSteps from '../turkish/steps.js';
import * as turkishWording from '../turkish/wording.js';

/** All that differs between the languages, behind the same names. */
export const GRAMMARS = {
  tr: {
    ...turkishAsks,
    ...turkishSteps,
    ...turkishWording,
    clauseEnds,
    isUnturnable,
    offerCondition: wordLists('turkishAsks').offerCondition,
  },
  en: {
    ...englishAsks,
    ...englishWording,
    offerCondition: wordLists('englishAsks').offerCondition,
  },
};
