import { useNavigation } from '@react-navigation/native';
import { useDraftsKept } from '../../../api/compose/hooks';
import { useUnsentRows } from '../../../api/compose/unsentRows';
import { useFolderOfKind } from '../../../api/mail/folderHooks';
import { useFolders, useMessageList } from '../../../api/mail/hooks';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { unsentText } from '../../../strings/compose';
import { SENDING_STATES } from './SendingState';

const FILLS = { queued: 'bg-warningSoft', failed: 'bg-dangerSoft' };

function Strip({ state, rows = [] }) {
  const navigation = useNavigation();
  const waiting = rows.filter((row) => row.state === state);
  if (waiting.length === 0) return null;
  const { icon, hue } = SENDING_STATES[state];
  const text = unsentText[state](waiting.length);
  return (
    <Tap
      label={text}
      className={`mx-4 my-1 min-h-11 flex-row items-center gap-2 rounded-field px-3 ${FILLS[state]}`}
      onPress={() => navigation.setParams({ folderId: waiting[0].folderId })}
    >
      <Icon as={icon} size={16} tone={hue} />
      <Text size="caption" weight="medium" tone={hue} className="flex-1">
        {text}
      </Text>
      <Text size="caption" weight="semibold">
        {unsentText.show}
      </Text>
    </Tap>
  );
}

/** Above any other folder's list, points to mail that has failed or still waits on this device. */
export function UnsentStrip({ shownId }) {
  const drafts = useMessageList(useFolderOfKind('drafts').id).query.data?.items;
  const onDevice = useUnsentRows(useFolders().data);
  useDraftsKept(drafts);
  const elsewhere = (rows) => rows?.filter(({ folderId }) => folderId !== shownId);
  return (
    <>
      <Strip state="failed" rows={elsewhere(drafts)} />
      <Strip state="queued" rows={elsewhere(onDevice)} />
    </>
  );
}
