import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listen } from '@turna/server/core/listen';

export const usualAnswers = {
  assessment: {
    summary: 'Bir rapor isteniyor.',
    todos: [],
    meeting: '',
    expectsReply: false,
    reason: 'Sizden bir iş isteniyor',
    priority: 'important',
  },
  drafts: { short: 'Tamam.', detailed: 'Tamam, ilgileniyorum.', decline: 'Ne yazık ki olmaz.' },
  digest: { lines: [{ sources: [1], text: 'Rapor sizden bekleniyor.', lead: 'Rapor' }] },
};

/**
 * Answers on loopback as a model server would, and keeps the `requests`. Set `script` to a function
 * that takes `{ task, input, body, headers }` and resolves to any of `{ answer, content, finish }`,
 * or to `{ status, error }`. `answer` is laid over the task's usual one.
 */
export async function startScriptedModel() {
  const model = { requests: [], script: () => {} };

  const http = createServer(async (request, response) => {
    const body = await json(request);
    const task = body.response_format.json_schema.name;
    const asked = { task, input: body.messages.at(-1).content, body, headers: request.headers };
    model.requests.push(asked);

    const {
      status = 200,
      error,
      answer,
      finish = 'stop',
      content = JSON.stringify({ ...usualAnswers[task], ...answer }),
    } = (await model.script(asked)) ?? {};
    const choices = [{ message: { role: 'assistant', content }, finish_reason: finish }];
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(status === 200 ? { choices } : { error: { message: error } }));
  });
  const port = await listen(http, { host: '127.0.0.1', port: 0 });

  return Object.assign(model, {
    url: `http://127.0.0.1:${port}/v1`,
    stop: () => new Promise((resolve) => http.close(resolve).closeAllConnections()),
  });
}
