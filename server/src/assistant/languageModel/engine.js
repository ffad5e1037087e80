import { assess } from './assess.js';
import { digest } from './digest.js';
import { drafts } from './drafts.js';

export const createLanguageModelEngine = (modelServer) => ({
  assess: (mail, options) => assess(modelServer, mail, options),
  drafts: (mail, options) => drafts(modelServer, mail, options),
  digest: (mails, day, options) => digest(modelServer, mails, day, options),
});
