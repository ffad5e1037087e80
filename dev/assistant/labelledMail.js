import { readdirSync, readFileSync } from 'node:fs';

const TRAINING = new URL('training/', import.meta.url);

export const readJsonLines = (path) =>
  readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => JSON.parse(line));

/** The labelled mail that the built-in engine was trained and tuned on. */
export const trainingMail = () =>
  readdirSync(TRAINING)
    .filter((name) => name.endsWith('.jsonl'))
    .flatMap((name) => readJsonLines(new URL(name, TRAINING)));

/** `[{ priority, text }]`. */
export const trainingSnippets = () =>
  [
    ...readFileSync(new URL('snippets.txt', TRAINING), 'utf8').matchAll(/^\[(\w+)\]([^[]*)/gm),
  ].flatMap(([, priority, texts]) =>
    texts
      .trim()
      .split('\n')
      .map((text) => ({ priority, text })),
  );
