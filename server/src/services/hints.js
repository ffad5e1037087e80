/**
 * Tells open apps, after the commit, that something under `topic` changed, so that they ask for it.
 * They hear `<topic>:changed`. Without `userIds` the whole organisation hears it.
 */
export const hint = (space, topic, userIds) => space.announce('hint', { topic, userIds });
