import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { ServerStopping } from '../core/errors.js';

const RETRIES = { retries: 2, minTimeout: 1000, factor: 3 };
const TOO_LONG = /context.(size|length)/i;

// A server's own error text can quote the mail, so only a code leaves this file.
const failure = (code, { passing = false } = {}) =>
  Object.assign(new Error(`The model server gave no answer (${code})`), { code, passing });

function refusalOf(status, text) {
  if (status === 400 && TOO_LONG.test(text)) return failure('MODEL_PROMPT_TOO_LONG');
  return failure(`MODEL_${status}`, { passing: status === 429 || status >= 500 });
}

function contentOf(text) {
  const [{ message, finish_reason: finish }] = JSON.parse(text).choices;
  if (finish === 'length') throw failure('MODEL_CUT_OFF');
  return message.content;
}

/** The organisation's llama.cpp, Ollama or vLLM, through the chat API that all three share. */
export function createModelServer(settings) {
  const { AI_URL, AI_MODEL, AI_KEY, AI_CONCURRENCY, AI_TIMEOUT_SECONDS } = settings;
  const queue = new PQueue({ concurrency: AI_CONCURRENCY });
  const stopping = new AbortController();
  const underWay = new Map();
  // Ollama and vLLM read the first; llama.cpp only the second.
  const noThinking = { reasoning_effort: 'none', chat_template_kwargs: { enable_thinking: false } };

  async function post(body) {
    const timeout = AbortSignal.timeout(AI_TIMEOUT_SECONDS * 1000);
    try {
      const response = await fetch(`${AI_URL}/chat/completions`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(AI_KEY && { Authorization: `Bearer ${AI_KEY}` }),
        },
        body: JSON.stringify(body),
        redirect: 'manual',
        signal: AbortSignal.any([timeout, stopping.signal]),
      });
      return { status: response.status, text: await response.text() };
    } catch {
      stopping.signal.throwIfAborted();
      if (timeout.aborted) throw failure('MODEL_TIMEOUT');
      throw failure('MODEL_UNREACHABLE', { passing: true });
    }
  }

  async function tryOnce(request) {
    const body = { ...request, ...noThinking };
    const { status, text } = await post(body);
    if (status === 200) return contentOf(text);
    // vLLM refuses "none" for models that cannot stop thinking.
    if (status === 400 && body.reasoning_effort && /reasoning.effort/i.test(text)) {
      delete noThinking.reasoning_effort;
      return tryOnce(request);
    }
    throw refusalOf(status, text);
  }

  const send = (request, priority) =>
    pRetry(() => queue.add(() => tryOnce(request), { priority }), {
      ...RETRIES,
      signal: stopping.signal,
      shouldRetry: ({ error }) => error.passing,
    });

  return {
    /**
     * The model's answer to `input`, as text that should fit the JSON `schema`. A `waiting` user's
     * request goes before background work, and a request that is already under way is shared.
     */
    complete({ name, instructions, input, schema, maxTokens }, { waiting }) {
      const request = {
        model: AI_MODEL,
        stream: false,
        temperature: 0,
        max_tokens: maxTokens,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: input },
        ],
        response_format: { type: 'json_schema', json_schema: { name, strict: true, schema } },
      };
      const key = JSON.stringify(request);
      if (!underWay.has(key)) {
        const answer = send(request, waiting ? 1 : 0).finally(() => underWay.delete(key));
        underWay.set(key, answer);
      }
      return underWay.get(key);
    },

    stop: () => stopping.abort(new ServerStopping()),
  };
}
