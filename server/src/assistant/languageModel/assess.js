import { assistantLimits } from '@turna/common/limits';
import { priority } from '@turna/common/schemas/mail';
import { z } from 'zod';
import { ask, INPUT_CHARACTERS, listUpTo, readPrompt, textUpTo } from './ask.js';
import { describeMail } from './describeMail.js';

const { classifierLength } = assistantLimits;

// The model writes the fields in this order, so it has read the mail out before it judges it.
const TASK = {
  name: 'assessment',
  instructions: readPrompt('assessment'),
  maxTokens: 800,
  answer: z.object({
    summary: textUpTo(400),
    todos: listUpTo(
      5,
      z.object({
        text: textUpTo(200),
        people: listUpTo(4, textUpTo(60)),
        when: textUpTo(60),
      }),
    ),
    meeting: textUpTo(60),
    expectsReply: z.boolean(),
    reason: textUpTo(80),
    priority,
  }),
};

/** Priority is judged on a mail's opening alone, so a longer mail is read a second time for the rest. */
export async function assess(modelServer, mail, options) {
  const read = (length) =>
    ask(
      modelServer,
      { ...TASK, inputWithin: (room) => describeMail(mail, Math.min(room, length)) },
      options,
    );

  const opening = await read(classifierLength);
  if (mail.text.length <= classifierLength) return opening;
  return { ...(await read(INPUT_CHARACTERS)), priority: opening.priority, reason: opening.reason };
}
