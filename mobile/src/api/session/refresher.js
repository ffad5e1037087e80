import { pause } from '../pause';

const REST_MS = 150;

/**
 * `refresh(topic)` refetches the queries whose key starts with that word, or all without one.
 * Calls that come during a refetch are folded into one more after it.
 */
export function createRefresher(queryClient) {
  const running = new Map();
  const askedAgain = new Set();

  async function refetch(topic) {
    const filter = { queryKey: topic ? [topic] : [] };
    // An answer that is already on its way may predate the change.
    if (queryClient.isFetching(filter)) askedAgain.add(topic);
    do {
      await queryClient.invalidateQueries(filter, { cancelRefetch: false });
      await pause(REST_MS);
    } while (askedAgain.delete(topic));
    running.delete(topic);
  }

  return (topic) => {
    if (running.has(topic)) askedAgain.add(topic);
    else running.set(topic, refetch(topic));
    return running.get(topic);
  };
}
