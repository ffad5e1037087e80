import { dayOf } from '@turna/common/days';
import { formatNearDay } from '@turna/common/format';
import { assistantLimits } from '@turna/common/limits';
import { oneLine, shorten } from '@turna/common/text';
import { z } from 'zod';
import { closingLines } from '../builtIn/digest.js';
import { quietDayLines } from '../builtIn/digestFacts.js';
import { builtInEngine } from '../builtIn/engine.js';
import { withNearDays } from '../dates/nearDays.js';
import { pinDays } from '../dates/pinDays.js';
import { namesOf } from '../grounding.js';
import { foldInPlace } from '../text/words.js';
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
  const receivedOn = dayOf(mail.receivedAt, timeZone);
  const point = mail.summary ?? pinDays(shorten(mail.subject, summaryLength), receivedOn);
  return {
    no: index + 1,
    kimden: nameOf(mail.from),
    geldi: formatNearDay(receivedOn, today),
    not: withNearDays(point, today),
    sonGün: dueDate && formatNearDay(dueDate, today),
    yanıtlandı: mail.answered || undefined,
  };
}

/** The leading notes that fit the room. */
function fitting(notes, room) {
  let used = 0;
  return notes.filter((note) => (used += toInput(note).length) <= room);
}

/** A line must cite real notes, and hold no name or number that they do not. */
function soundLine({ sources, text, lead }, notes, mails) {
  const cited = notes.filter((note) => sources.includes(note.no));
  const source = foldInPlace(toInput(cited.map(({ no, ...note }) => note)));
  const numbers = source.match(/\d+/g) ?? [];
  const isGrounded =
    (text.match(/\d+/g) ?? []).every((number) => numbers.includes(number)) &&
    namesOf(source).holds(text);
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

  const aside = closingLines(mails, told.length);
  const count = Math.min(told.length, mostBullets - aside.length);
  const lines = [...(await writeLines(modelServer, told, { ...day, count }, options)), ...aside];
  return [...lines, ...quietDayLines(mails, day.today)].slice(
    0,
    Math.max(lines.length, fewestBullets),
  );
}
