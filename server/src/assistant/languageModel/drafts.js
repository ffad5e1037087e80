import { z } from 'zod';
import { ask, filledUpTo, readPrompt } from './ask.js';
import { describeMail } from './describeMail.js';

const PROMPT = readPrompt('drafts');
const LANGUAGE_NAMES = { tr: 'Türkçe', en: 'İngilizce' };

const answer = z.object({
  short: filledUpTo(400),
  detailed: filledUpTo(1000),
  decline: filledUpTo(500),
});

/** The language is settled in code: left to itself, a model follows a footer or the prompt. */
export async function drafts(modelServer, mail, options) {
  const task = {
    name: 'drafts',
    instructions: PROMPT.replaceAll('{dil}', LANGUAGE_NAMES[mail.language]),
    maxTokens: 900,
    answer,
    inputWithin: (room) => describeMail(mail, room),
  };
  const byTone = await ask(modelServer, task, options);
  return Object.entries(byTone).map(([tone, body]) => ({ tone, body }));
}
