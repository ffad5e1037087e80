import { useState } from 'react';

/**
 * Gives the position that the "new messages" line follows, and the channel as it stood on `opening`.
 * It opens anew when an outdated copy is replaced, or a reconnect brings what its reader missed.
 */
export function useUnreadLine(channel, { hasUnread, visible, atEnd }) {
  const now = { ...channel, readUpTo: hasUnread ? channel.readPosition : Infinity };
  const [opening, setOpening] = useState(now);
  const [readUpTo, setReadUpTo] = useState(now.readUpTo);

  const relisted = !now.outdated && (opening.outdated || opening.listedOn !== now.listedOn);
  const unseen = hasUnread && (!visible || (!atEnd && readUpTo === Infinity));
  if (relisted && (opening.outdated || (hasUnread && atEnd))) {
    setOpening(now);
    setReadUpTo(now.readUpTo);
  } else if (relisted) setOpening({ ...opening, listedOn: now.listedOn });
  else if (unseen && readUpTo !== now.readUpTo) setReadUpTo(now.readUpTo);

  return { opening, readUpTo };
}
