import { useState } from 'react';

/**
 * Gives the position that the "new messages" line follows, and the channel as it stood on `opening`.
 * It opens anew when an outdated copy is replaced, and for what its reader `missed` while
 * disconnected or looking elsewhere.
 */
export function useUnreadLine(channel, { hasUnread, visible, atEnd }) {
  const now = { ...channel, readUpTo: hasUnread ? channel.readPosition : Infinity };
  const [opening, setOpening] = useState(now);
  const [readUpTo, setReadUpTo] = useState(now.readUpTo);
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) setWasVisible(visible);

  const relisted = !now.outdated && (opening.outdated || opening.listedOn !== now.listedOn);
  const unseen = hasUnread && (!visible || (!atEnd && readUpTo === Infinity));
  const returned = relisted || (visible && !wasVisible);
  const missed = returned && !opening.outdated && hasUnread && atEnd;
  if (missed || (relisted && opening.outdated)) {
    setOpening({ ...now, missed });
    setReadUpTo(now.readUpTo);
  } else if (relisted) setOpening({ ...opening, listedOn: now.listedOn });
  else if (unseen && readUpTo !== now.readUpTo) setReadUpTo(now.readUpTo);

  return { opening, readUpTo };
}
