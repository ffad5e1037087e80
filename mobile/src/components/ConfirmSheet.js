import { commonText } from '../strings/common';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, text, confirmTitle, onConfirm, onClose, children }) {
  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="textSoft" className="mb-1">
        {text}
      </Text>
      {children}
      <Button kind="danger" title={confirmTitle} onPress={confirm} />
      <Button kind="secondary" title={commonText.cancel} onPress={onClose} />
    </Sheet>
  );
}
