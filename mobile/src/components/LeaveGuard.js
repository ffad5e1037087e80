import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useAskBeforeUnload } from '../hooks/useAskBeforeUnload';
import { commonText } from '../strings/common';
import { ConfirmSheet } from './ConfirmSheet';

/** While `unsaved`, leaving the screen asks first. */
export function LeaveGuard({ unsaved }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useAskBeforeUnload(unsaved);

  return (
    leaving && (
      <ConfirmSheet
        title={commonText.leaveQuestion}
        text={commonText.leaveWarning}
        confirmTitle={commonText.leave}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
