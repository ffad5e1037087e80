// `node dev/assistant/train.js` rewrites the weights of the built-in engine's two naive Bayes classifiers.
import { writeFileSync } from 'node:fs';
import { featuresOf, WEIGHTS_FILE } from '@turna/server/assistant/builtIn/priority/classifier';
import { partsOf } from '@turna/server/assistant/text/newText';
import { domainOf } from '@turna/common/addresses';
import { trainingMail, trainingSnippets } from './labelledMail.js';

const FEWEST_MAILS = 2;

function exampleOf({ owner, from, subject, text, expect }) {
  const parts = partsOf(text, from.name);
  // Who writes to whom in the training mail says nothing about other mail.
  const names = featuresOf(`${owner.name} ${from.name}`);
  return {
    priority: expect.priority,
    isInternal: domainOf(from.email) === domainOf(owner.email),
    features: featuresOf([subject, parts.text, parts.footer].join('\n')).filter(
      (feature) => !names.includes(feature),
    ),
  };
}

/** For each feature, the smoothed log of how much likelier it is in mail of this priority than in the rest. */
function logRatios(examples, priority) {
  const counts = new Map();
  const totals = [0, 0];
  for (const example of examples) {
    const side = Number(example.priority === priority);
    totals[side] += example.features.length;
    for (const feature of example.features) {
      if (!counts.has(feature)) counts.set(feature, [0, 0]);
      counts.get(feature)[side] += 1;
    }
  }
  const logShare = (count, side) =>
    Math.log(count[side] / totals[side] + 1 / (totals[0] + totals[1]));
  return new Map(
    [...counts]
      .filter(([, count]) => count[0] + count[1] >= FEWEST_MAILS)
      .map(([feature, count]) => [feature, logShare(count, 1) - logShare(count, 0)]),
  );
}

const examples = [
  ...trainingMail().map(exampleOf),
  ...trainingSnippets().map(({ priority, text }) => ({ priority, features: featuresOf(text) })),
];
const columns = [
  logRatios(
    examples.filter((example) => !example.isInternal),
    'canWait',
  ),
  logRatios(
    examples.filter((example) => example.priority !== 'canWait'),
    'important',
  ),
];
const features = [...new Set(columns.flatMap((column) => [...column.keys()]))].sort();
const rows = features.map((feature) =>
  [feature, ...columns.map((column) => Math.round(10 * (column.get(feature) ?? 0)))].join('\t'),
);

writeFileSync(WEIGHTS_FILE, `${rows.join('\n')}\n`);
console.log(`${rows.length} features from ${examples.length} examples`);
