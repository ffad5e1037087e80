import { useNavigation } from '@react-navigation/native';
import { useUnsentRows } from '../../../api/compose/unsentRows';
import { useDraftList } from '../../../api/mail/folderHooks';
import { useFolders } from '../../../api/mail/hooks';
import { unsentText } from '../../../strings/compose';
import { SENDING_STATES } from './SendingState';
import { Strip } from './Strip';

function StateStrip({ state, rows = [] }) {
  const navigation = useNavigation();
  const waiting = rows.filter((row) => row.state === state);
  if (waiting.length === 0) return null;
  const { icon, hue } = SENDING_STATES[state];
  return (
    <Strip
      icon={icon}
      hue={hue}
      text={unsentText[state](waiting.length)}
      onPress={() => navigation.setParams({ folderId: waiting[0].folderId })}
    />
  );
}

/** Above any other folder's list, points to mail that has failed or still waits on this device. */
export function UnsentStrip({ shownId }) {
  const drafts = useDraftList()?.items;
  const onDevice = useUnsentRows(useFolders().data);
  const elsewhere = (rows) => rows?.filter(({ folderId }) => folderId !== shownId);
  return (
    <>
      <StateStrip state="failed" rows={elsewhere(drafts)} />
      <StateStrip state="queued" rows={elsewhere(onDevice)} />
    </>
  );
}
