import { dayOf } from '@turna/common/days';
import { formatNearDay } from '@turna/common/format';
import { assistantLimits } from '@turna/common/limits';
import { oneLine, shorten } from '@turna/common/text';
import { z } from 'zod';
import { closingLines } from '../builtIn/digest.js';
import { quietDayLines } from '../builtIn/digestFacts.js';
import { builtInEngine } from '../builtIn/engine.js';
import { ask, filledUpTo, readPrompt, textUpTo, toInput } from './ask.js';
import { nameOf } from './describeMail.js';

const { fewestBullets, mostBullets, summaryLength } = assistantLimits;
const PROMPT = readPrompt('digest');
const LINE_LENGTH = 180;

function answerOf(count, notes) {
  const noteNo = z.int().meta({ minimum: 1, maximum: notes.length });
  const line = z.object({
    sources: z.array(noteNo).meta({ minItems: 1, maxItems: 8 }),
    text: filledUpTo(240),
    lead: textUpTo(60),
  });
  return z.object({ lines: z.array(line).meta({ minItems: 1, maxItems: count }) });
}

function noteOn(mail, index, { today, timeZone }) {
  const [dueDate] = mail.todos.flatMap((todo) => todo.dueDate ?? []).sort();
  return {
    no: index + 1,
    kimden: nameOf(mail.from),
    geldi: formatNearDay(dayOf(mail.receivedAt, timeZone), today),
    not: shorten(mail.summary ?? mail.subject, summaryLength),
    sonGün: dueDate && formatNearDay(dueDate, today),
    yanıtlandı: mail.answered || undefined,
  };
}

/** The leading notes that fit the room. */
function fitting(notes, room) {
  let used = 0;
  return notes.filter((note) => (used += toInput(note).length) <= room);
}

/** A line must cite real notes, and hold no number that they do not. */
function soundLine({ sources, text, lead }, notes, mails) {
  const cited = notes.filter((note) => sources.includes(note.no));
  const numbers = cited.flatMap(({ no, ...note }) => toInput(note).match(/\d+/g) ?? []);
  const isGrounded = (text.match(/\d+/g) ?? []).every((number) => numbers.includes(number));
  if (cited.length === 0 || !text.trim() || !isGrounded) return [];
  const sourceIds = cited.map((note) => mails[note.no - 1].id);
  return { text: shorten(oneLine(text), LINE_LENGTH), lead, sourceIds };
}

async function writeLines(modelServer, mails, { count, ...day }, options) {
  const notes = mails.map((mail, index) => noteOn(mail, index, day));
  const task = {
    name: 'digest',
    instructions: PROMPT.replace('{satır}', count),
    maxTokens: 800,
    answer: answerOf(count, notes),
    inputWithin: (room) => fitting(notes, room),
  };
  const { lines } = await ask(modelServer, task, options);
  const sound = lines.flatMap((given) => soundLine(given, notes, mails)).slice(0, count);
  if (sound.length === 0) throw new Error('No line of the summary passed the check');
  return sound;
}

/**
 * The model words the mail that matters. Lines that only count things (suspicious mail, bulk mail,
 * the facts that fill out a quiet day) are made in code, where no mail can talk its way in.
 */
export async function digest(modelServer, mails, day, options) {
  const told = mails.filter((mail) => !mail.suspicious && mail.priority !== 'canWait');
  if (told.length === 0) return builtInEngine.digest(mails, day);

  const aside = closingLines(mails);
  const count = Math.min(told.length, mostBullets - aside.length);
  const lines = [...(await writeLines(modelServer, told, { ...day, count }, options)), ...aside];
  return [...lines, ...quietDayLines(mails, day.today)].slice(
    0,
    Math.max(lines.length, fewestBullets),
  );
}
