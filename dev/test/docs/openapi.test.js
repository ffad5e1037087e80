import { readFileSync } from 'node:fs';
import { Validator } from '@seriousme/openapi-schema-validator';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { expect, onTestFinished, test } from 'vitest';
import { callerOf, doors } from '../../harness/doors/doors.js';
import { closedGateways, createWorld } from '../../harness/doors/world.js';
import { startTurna } from '../../harness/startTurna.js';
import { describeApi, OPENAPI_FILE } from '../../openapi/document.js';

const description = describeApi();

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(JSON.parse(readFileSync(OPENAPI_FILE))).toEqual(JSON.parse(description));
});

test('the description is valid OpenAPI 3.1', async () => {
  const validator = new Validator();
  expect(await validator.validate(JSON.parse(description))).toEqual({ valid: true });
  expect(validator.version).toBe('3.1');
});

// Closed, so that a field which is not described fails too.
const api = JSON.parse(description, (_, part) =>
  part?.type === 'object' ? { additionalProperties: false, ...part } : part,
);
const ajv = addFormats(new Ajv({ strict: false, allErrors: true })).addSchema(api, 'api');

function expectToFit(value, schema, name) {
  const fits = ajv.compile(JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"api#/')));
  fits(value);
  expect.soft(fits.errors, name).toBeNull();
}

const jsonOf = (part) => part?.content?.['application/json']?.schema;

function expectAsDescribed({ name }, call, { status, headers, body }) {
  const event = api['x-socket-events'].find((one) => one.name === name);
  if (event) return body.error ?? expectToFit(body, event.acknowledgement ?? { const: {} }, name);

  const [method, path] = name.split(' ');
  const operation = api.paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  expect.soft('requestBody' in operation, name).toBe(Boolean(call.body));
  expect(Object.keys(operation.responses), name).toContain(String(status));
  const { $ref, ...own } = operation.responses[status];
  const response = $ref ? api.components.responses[$ref.split('/').at(-1)] : own;
  if (jsonOf(response)) return expectToFit(body, jsonOf(response), name);
  return expect.soft(headers.has('Content-Disposition'), name).toBe('content' in response);
}

test('every call answers and refuses as described', async () => {
  const turna = await startTurna({ gateways: closedGateways });
  onTestFinished(() => turna.stop());
  const world = await createWorld(turna);
  // So that no list is empty.
  for (const make of Object.values(world.make)) await make();

  for (const door of doors) {
    for (const callIn of door.calls) {
      const call = await callIn(world);
      expectAsDescribed(door, call, await door.knock(callerOf(door, call, world), call));
    }
  }
});
