import { readFileSync } from 'node:fs';
import { storable } from '@turna/common/text';
import { z } from 'zod';

// With the instructions and the answer, this much Turkish fits Ollama's default 4,096 tokens.
export const INPUT_CHARACTERS = 5000;

export const readPrompt = (name) =>
  readFileSync(new URL(`prompts/${name}.txt`, import.meta.url), 'utf8').trim();

/** Servers turn marks such as <|im_end|>, <end_of_turn> and [INST] into real control tokens. */
const harmless = (text) =>
  storable(text)
    .replaceAll('<', '‹')
    .replaceAll('>', '›')
    .replace(/\[(\/?[A-Z_]+)\]/g, '($1)');

/** Mail goes to the model as JSON, so that nothing in it can end its own field. */
export const toInput = (data) =>
  JSON.stringify(data, (_key, value) => (typeof value === 'string' ? harmless(value) : value));

/** The object in an answer, without the thoughts, preamble or code fence around it. */
function objectIn(content) {
  const answer = content.split('</think>').at(-1);
  return JSON.parse(answer.slice(answer.search(/\{\s*"/), answer.lastIndexOf('}') + 1));
}

/**
 * Puts a task to the model and resolves to its answer, checked by the zod schema `answer`.
 * `inputWithin(characters)` gives the task's data; it is halved once if the model lacks the room.
 */
export async function ask(modelServer, { answer, inputWithin, ...task }, options) {
  const { $schema, ...schema } = z.toJSONSchema(answer);
  const within = (characters) =>
    modelServer.complete({ ...task, schema, input: toInput(inputWithin(characters)) }, options);

  const content = await within(INPUT_CHARACTERS).catch((error) => {
    if (error.code !== 'MODEL_PROMPT_TOO_LONG') throw error;
    return within(INPUT_CHARACTERS / 2);
  });
  return answer.parse(objectIn(content));
}

// These limits only stop a model that rambles. An answer past them is shortened later, not refused.
export const textUpTo = (maxLength) => z.string().meta({ maxLength });
export const filledUpTo = (maxLength) => z.string().meta({ minLength: 1, maxLength });
export const listUpTo = (maxItems, item) => z.array(item).meta({ maxItems });
