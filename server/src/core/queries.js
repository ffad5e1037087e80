import pg from 'pg';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
// A date stays YYYY-MM-DD; as a Date it would shift with the server's zone.
types.setTypeParser(pg.types.builtins.DATE, String);

const preparedByText = new Map();

/**
 * A statement that each connection plans once: for hot ones whose best plan is the same for all values.
 * PostgreSQL plans it anew whenever it runs in another organisation's space.
 */
export function prepared(text) {
  if (!preparedByText.has(text))
    preparedByText.set(text, { text, name: `q${preparedByText.size}` });
  return preparedByText.get(text);
}

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function rowMaker(fields) {
  const keys = fields.map((field) => camelCase(field.name));
  // Copies of one object share its shape, which makes them quick to fill and to serialise.
  const blank = Object.fromEntries(keys.map((key) => [key, null]));
  return (cells) => {
    const row = { ...blank };
    keys.forEach((key, index) => (row[key] = cells[index]));
    return row;
  };
}

const statementOf = (sql) => (typeof sql === 'string' ? { text: sql } : sql);

/** Queries on one connection, as text or `prepared`. Rows come back with camelCase keys. */
export function queriesOn(client) {
  const send = ({ text, name }, values) =>
    client.query({ text, name, values, types, rowMode: 'array' });

  async function rows(sql, values) {
    const statement = statementOf(sql);
    const result = await send(statement, values);
    statement.toRow ??= rowMaker(result.fields);
    return result.rows.map(statement.toRow);
  }

  return {
    rows,
    row: async (sql, values) => (await rows(sql, values))[0],
    /** The first column of each row. */
    values: async (sql, values) =>
      (await send(statementOf(sql), values)).rows.map(([cell]) => cell),
    /** The first column of the first row, if there is one. */
    value: async (sql, values) => (await send(statementOf(sql), values)).rows[0]?.[0],
    /** Resolves to the number of rows written. */
    run: async (sql, values) => (await send(statementOf(sql), values)).rowCount,
  };
}
