import { isUnsent } from '@turna/common/folders';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { newestFirst } from '../../../api/mail/listRules';
import { useDetail } from '../../../hooks/useDetail';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { toastHidden } from '../../../store/toast';
import { commonText } from '../../../strings/common';

/** Opening a list's messages, by tap or by keyboard. Give the FlashList `listRef`. */
export function useListBrowsing(items, onTick) {
  const store = useStore();
  const { opened, getOpened, openDetail } = useDetail();
  const listRef = useRef(null);
  // Remembered, so that the next key goes on from a message that has just been archived.
  const lastOpened = useRef(null);
  const messageOf = (route) =>
    route?.params && items.find(({ id }) => id === (route.params.id ?? route.params.draftId));

  const open = useCallback(
    (message) => {
      lastOpened.current = message;
      if (isUnsent(message) || message.onDevice) openDetail('Compose', { draftId: message.id });
      else openDetail('Message', { id: message.id });
    },
    [openDetail],
  );

  function step(direction) {
    const from = messageOf(getOpened()) ?? lastOpened.current;
    const beyond = items.filter((row) => !from || newestFirst(row, from) === direction);
    const item = beyond.at(from && direction < 0 ? -1 : 0);
    if (!item) return;
    open(item);
    listRef.current?.scrollToItem({ item, viewPosition: 0.5 });
  }

  function undo() {
    const action = store.getState().toast?.action;
    if (action?.label !== commonText.undo) return;
    store.dispatch(toastHidden());
    action.onPress();
  }

  function tick() {
    const message = messageOf(getOpened());
    if (message) onTick(message);
  }

  useShortcuts(
    { j: () => step(1), k: () => step(-1), z: undo, x: onTick && tick },
    { under: 'Message' },
  );

  return { listRef, open, openedId: messageOf(opened)?.id };
}
