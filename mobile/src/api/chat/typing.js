import { useEffect, useRef, useState } from 'react';
import { useSession } from '../session/context';
import { NEW_MESSAGE_EVENTS } from './live';

const SIGN_EVERY_MS = 2500;
const SHOWN_MS = 4500;

/** The ids of those who are writing in a channel or, with `parentId`, in a thread. */
export function useTypists(channelId, parentId) {
  const { socket } = useSession();
  const [userIds, setUserIds] = useState([]);

  useEffect(() => {
    const timers = new Map();
    const isHere = (sign) => sign.channelId === channelId && sign.parentId === parentId;

    function drop(userId) {
      clearTimeout(timers.get(userId));
      if (timers.delete(userId)) setUserIds([...timers.keys()]);
    }

    function onTyping({ userId, ...sign }) {
      if (!isHere(sign)) return;
      clearTimeout(timers.get(userId));
      timers.set(userId, setTimeout(drop, SHOWN_MS, userId));
      setUserIds([...timers.keys()]);
    }

    const onMessage = (message) => isHere(message) && drop(message.authorId);

    socket.on('typing', onTyping);
    NEW_MESSAGE_EVENTS.forEach((event) => socket.on(event, onMessage));
    return () => {
      socket.off('typing', onTyping);
      NEW_MESSAGE_EVENTS.forEach((event) => socket.off(event, onMessage));
      [...timers.keys()].forEach(drop);
    };
  }, [socket, channelId, parentId]);

  return userIds;
}

/** Call it with the text on each keystroke. Not a write: it is worthless once late. */
export function useTypingSign(channelId, parentId) {
  const { socket } = useSession();
  const signedAt = useRef(0);
  return (text) => {
    if (!text) signedAt.current = 0;
    else if (socket.connected && Date.now() - signedAt.current > SIGN_EVERY_MS) {
      signedAt.current = Date.now();
      socket.emit('typing', { channelId, parentId });
    }
  };
}
