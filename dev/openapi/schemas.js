import { readdirSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

const FOLDER = new URL('../../common/src/schemas/', import.meta.url);

// A schema is known by the name under which common/ exports it, or by its own `id`.
// Plain fields are written out.
for (const file of readdirSync(FOLDER)) {
  for (const [name, schema] of Object.entries(await import(new URL(file, FOLDER).href))) {
    if (['object', 'union', 'enum'].includes(schema.type))
      z.globalRegistry.add(schema, { id: name[0].toUpperCase() + name.slice(1) });
  }
}

function dropNoise({ jsonSchema }) {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
    delete jsonSchema.allOf;
  }
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  // A later release may add fields to an answer.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

function convert(schema, io) {
  const whole = z.toJSONSchema(z.object({ schema }), { io, override: dropNoise });
  return { json: whole.properties.schema, named: whole.$defs ?? {} };
}

/**
 * Turns zod schemas into JSON Schema, and gathers the named ones in `components`. Defaults make a
 * field optional only on the way in, so a schema that is also among the `answers` may get a twin.
 */
export function createSchemaWriter(answers) {
  const components = {};
  const answered = convert(z.tuple(answers), 'output').named;

  function write(schema, io) {
    const { json, named } = convert(schema, io);
    const nameOf = (id) =>
      isDeepStrictEqual(named[id], answered[id] ?? named[id]) ? id : `${id}Input`;
    const linked = (part) =>
      JSON.parse(JSON.stringify(part), (key, value) =>
        key === '$ref' ? `#/components/schemas/${nameOf(value.split('/').at(-1))}` : value,
      );
    for (const id of Object.keys(named)) components[nameOf(id)] = linked(named[id]);
    return linked(json);
  }

  return {
    components,
    taken: (schema) => write(schema, 'input'),
    given: (schema) => write(schema, 'output'),
  };
}
