import { prepared } from './queries.js';

const AFTER_FAILURE = '25P02';

const ignore = () => {};
const alreadyFailed = () => new Error('The transaction had already failed');

/**
 * The rest of a transaction on a pipelining connection from the pool, which each ending gives back.
 * Statements are sent without waiting for `beginning`, but are answered only if it succeeds.
 */
export function transactionOn(client, beginning) {
  let isOver = false;
  let failure;
  beginning.catch(ignore);

  function end(statement) {
    isOver = true;
    return client.query(statement).then(
      ({ command }) => {
        client.release();
        return command;
      },
      (error) => {
        client.release(error);
        throw error;
      },
    );
  }

  return {
    async query(...statement) {
      // By now the connection may be working for another organisation.
      if (isOver) throw new Error('The transaction is over');
      const [begun, answer] = await Promise.allSettled([beginning, client.query(...statement)]);
      const error = begun.reason ?? answer.reason;
      if (!error) return answer.value;
      // Statements sent along with a failed one give its error, so a deadlock is still seen as one.
      if (error.code !== AFTER_FAILURE) failure = error;
      throw failure;
    },

    async commit() {
      // PostgreSQL answers a COMMIT with ROLLBACK when the work swallowed a failed query.
      if ((await end('COMMIT')) !== 'COMMIT') throw alreadyFailed();
    },

    rollBack: () => end('ROLLBACK').catch(ignore),

    /** Ends a transaction that only read, without waiting: the next one queues behind its commit. */
    leave() {
      isOver = true;
      client.query(prepared('COMMIT')).catch(ignore);
      client.release();
      if (failure) throw alreadyFailed();
    },
  };
}
