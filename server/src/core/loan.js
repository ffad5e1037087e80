const AFTER_FAILURE = '25P02';

const ignore = () => {};
const alreadyFailed = () => new Error('The work had already failed');

/**
 * One use of a pipelining connection from the pool, which each ending gives back.
 * Statements are sent without waiting for `entering`, but are answered only if it succeeds.
 */
export function loanOf(client, entering) {
  let isOver = false;
  let failure;
  entering.catch(ignore);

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
    async query(statement) {
      // By now the connection may be working for another organisation.
      if (isOver) throw new Error('The work is over');
      const [entered, answer] = await Promise.allSettled([entering, client.query(statement)]);
      const error = entered.reason ?? answer.reason;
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

    /** Ends work that only read, and so has no transaction. */
    leave() {
      isOver = true;
      client.release(failure);
      if (failure) throw alreadyFailed();
    },

    /** The same after an error. The connection goes back only if it still answers. */
    breakOff: () => end('SELECT').catch(ignore),
  };
}
