import { useMemo } from 'react';
import { useDirectory } from '../../../api/directory/hooks';
import { useMe } from '../../../api/profile/hooks';
import { chatText } from '../../../strings/chat';

/** Puts faces and names to the ids in channels and messages. */
export function usePeople() {
  const { id: myId } = useMe();
  const { data: directory } = useDirectory();

  return useMemo(() => {
    const byId = directory?.byId ?? new Map();
    const personOf = (id) => byId.get(id) ?? { id, name: chatText.someone, email: id };
    return {
      myId,
      personOf,
      partnerIn: ({ memberIds }) => personOf(memberIds.find((id) => id !== myId) ?? myId),
      membersOf({ memberIds }) {
        const ids = new Set(memberIds);
        return [...byId.values()].filter(({ id }) => ids.has(id));
      },
    };
  }, [directory, myId]);
}
