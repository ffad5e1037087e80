import { useToast } from '../../../hooks/useToast';
import { commonText } from '../../../strings/common';
import { todayText } from '../../../strings/today';

/** Takes something off Bugün by calling `setDismissed(true)`, and offers to undo that. */
export function useDismiss() {
  const toast = useToast();
  return (setDismissed) => {
    setDismissed(true);
    toast.show(todayText.dismissed, {
      action: { label: commonText.undo, onPress: () => setDismissed(false) },
    });
  };
}
