const countsOf = ({ read, priority }) => ({
  totalCount: 1,
  unreadByPriority: { [priority]: read ? 0 : 1 },
});

/** The folders with `step` times `{ totalCount?, unreadByPriority }` added to the one with this id. */
export const withCounts = (folders, folderId, { totalCount = 0, unreadByPriority: unread }, step) =>
  folders.map((folder) => {
    if (folder.id !== folderId) return folder;
    const moved = (count, by = 0) => Math.max(0, count + step * by);
    const counts = Object.entries(folder.unreadByPriority).map(([priority, count]) => [
      priority,
      moved(count, unread[priority]),
    ]);
    return {
      ...folder,
      totalCount: moved(folder.totalCount, totalCount),
      unreadCount: counts.reduce((sum, [, count]) => sum + count, 0),
      unreadByPriority: Object.fromEntries(counts),
    };
  });

/** The folders once a message has gone from `before` to `after`. */
export const withCountsMoved = (folders, before, after) =>
  withCounts(
    withCounts(folders, before.folderId, countsOf(before), -1),
    after.folderId,
    countsOf(after),
    1,
  );
