// `npm run -s assess < mails.jsonl`: the real assistant on one mail a line, with no database.
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { SetupError } from '../core/errors.js';
import { runProgram } from '../core/program.js';
import { readModelSettings } from '../core/settings.js';
import { createTrial } from '../services/today/trial.js';

const address = z.object({ name: z.string().nullish(), email: z.string() });
const mailLine = z.object({
  id: z.union([z.string(), z.number()]).optional(),
  owner: address,
  from: address,
  to: z.array(address).default([]),
  cc: z.array(address).default([]),
  headers: z.record(z.string(), z.coerce.string()).default({}),
  subject: z.string().default(''),
  text: z.string().default(''),
  receivedAt: z.coerce.date(),
  timeZone: z.string().optional(),
  sender: z.record(z.string(), z.boolean()).optional(),
});

function readMail(line) {
  const { data, error } = mailLine.safeParse(JSON.parse(line));
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
    );
  return data;
}

await runProgram(async () => {
  const tryMail = createTrial(readModelSettings(process.env));
  const faults = [];
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    try {
      if (line.trim()) console.log(JSON.stringify(await tryMail(readMail(line.trim()))));
    } catch (error) {
      faults.push(`Line ${lineNumber}: ${error.message}`);
    }
  }
  if (faults.length > 0) throw new SetupError(faults.join('\n'));
});
