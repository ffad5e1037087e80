import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../services/context';
import { commonText } from '../strings/common';
import { ConfirmSheet } from './ConfirmSheet';

/** While `unsaved`, leaving the screen asks first. */
export function LeaveGuard({ unsaved }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  const { askBeforeUnload } = useServices();
  useEffect(() => (unsaved ? askBeforeUnload?.() : undefined), [unsaved, askBeforeUnload]);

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
