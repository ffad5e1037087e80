import { readFileSync } from 'node:fs';
import { routes, routesByArea } from '@turna/server/api/routes/index';
import { socketEvents } from '@turna/server/realtime/events';
import { z } from 'zod';
import { refusal, usualRefusals } from './refusals.js';
import { createSchemaWriter } from './schemas.js';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const FILE = { type: 'string', format: 'binary' };
const UPLOADS = {
  'application/octet-stream': FILE,
  'multipart/form-data': { type: 'object', properties: { file: FILE }, required: ['file'] },
};

const schemas = createSchemaWriter(
  [...routes, ...socketEvents].map(({ gives }) => gives).filter((one) => one instanceof z.ZodType),
);

const asJson = (schema) => ({ 'application/json': { schema } });
const refusedWith = (description) => ({ description, content: asJson(schemas.given(refusal)) });

/** POST /admin/users/:id/sign-out is postAdminUsersByIdSignOut. */
const operationIdOf = ({ method, path }) =>
  method + path.replaceAll(':', 'by/').replace(/[/-](\w)/g, (_, letter) => letter.toUpperCase());

function parametersOf(schema, place) {
  if (!schema) return [];
  const { properties, required = [] } = schemas.taken(z.object(schema.shape));
  return Object.entries(properties).map(([name, { description, ...field }]) => ({
    name,
    in: place,
    required: required.includes(name),
    description,
    schema: field,
  }));
}

function requestBodyOf({ body, upload }) {
  if (!upload) return body && { required: true, content: asJson(schemas.taken(body)) };
  return {
    description: `A file of at most ${upload.mostBytes / 2 ** 20} MB`,
    required: true,
    content: { [upload.mediaType]: { schema: UPLOADS[upload.mediaType] } },
  };
}

function successOf({ gives, status = 200 }) {
  if (!gives) return { 204: { description: 'Done' } };
  if (gives !== 'download')
    return { [status]: { description: 'Done', content: asJson(schemas.given(gives)) } };
  const headers = {
    'Content-Disposition': { description: "The file's name", schema: { type: 'string' } },
  };
  return { 200: { description: 'A download', headers, content: { '*/*': { schema: FILE } } } };
}

function refusalsOf(route) {
  const responses = {};
  for (const [status, own] of Object.entries(route.refuses ?? {}))
    responses[status] = refusedWith(own);
  for (const [name, { status, description, holdsFor }] of Object.entries(usualRefusals)) {
    if (!holdsFor(route)) continue;
    if (responses[status]) responses[status].description += `. Or ${description}`;
    else responses[status] = { $ref: `#/components/responses/${name}` };
  }
  return responses;
}

function describePaths() {
  const paths = {};
  for (const [area, table] of Object.entries(routesByArea)) {
    for (const route of table) {
      (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = {
        operationId: operationIdOf(route),
        tags: [area],
        summary: route.summary,
        security: route.access === 'public' ? [] : undefined,
        parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
        requestBody: requestBodyOf(route),
        responses: { ...successOf(route), ...refusalsOf(route) },
      };
    }
  }
  return paths;
}

const describeEvent = ({ name, summary, payload, gives, perMinute }) => ({
  name,
  summary,
  perMinute,
  payload: schemas.taken(payload),
  acknowledgement: gives && schemas.given(gives),
});

/** The route and event tables as the text of an OpenAPI 3.1 document. */
export const describeApi = () =>
  JSON.stringify({
    openapi: '3.1.0',
    info: {
      title: 'Turna',
      version,
      description: 'Written by `npm run openapi`. docs/api.md has the conventions and examples.',
    },
    servers: [{ url: '{origin}', variables: { origin: { default: 'http://localhost:4000' } } }],
    security: [{ session: [] }],
    tags: Object.keys(routesByArea).map((name) => ({ name })),
    paths: describePaths(),
    'x-socket-events': socketEvents.map(describeEvent),
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer', description: 'From `POST /auth/verify`' },
      },
      responses: Object.fromEntries(
        Object.entries(usualRefusals).map(([name, one]) => [name, refusedWith(one.description)]),
      ),
      schemas: Object.fromEntries(Object.entries(schemas.components).sort()),
    },
  });
