/** A `waitsFor` for writes that build on those before them: a failed one then holds the lane. */
export const sameLane = (earlier, entry) => earlier.lane === entry.lane;

/** Whether one of the `entries` before this one must be sent, or discarded, first. */
export function isHeld(entry, entries, { waitsFor }) {
  if (!waitsFor) return false;
  return entries.some((earlier) => earlier.order < entry.order && waitsFor(earlier, entry));
}

/** Whether one of the `entries` after this one makes it needless, should it fail. */
export const isReplaced = (entry, entries, writes) =>
  entries.some(
    (later) =>
      later.order > entry.order &&
      sameLane(entry, later) &&
      writes[later.kind].replacesFailed?.(later.payload),
  );
