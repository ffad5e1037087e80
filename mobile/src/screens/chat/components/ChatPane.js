import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeptFiles } from '../../../api/chat/drafts';
import { useMessageWrites } from '../../../api/chat/useMessageWrites';
import { AttachmentDrop } from '../../../components/DropTarget';
import { ImageViewer } from '../../../components/ImageViewer';
import { Loaded } from '../../../components/Loaded';
import { RowsSkeleton } from '../../../components/Skeleton';
import { useClock } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';
import { PaneContext } from '../hooks/pane';
import { usePeople } from '../hooks/usePeople';
import { useShownHistory } from '../hooks/useShownHistory';
import { Composer } from './Composer';
import { MessageEditor } from './MessageEditor';
import { MessageFeed } from './MessageFeed';
import { MessageSheets } from './MessageSheets';
import { TypingLine } from './TypingLine';
import { UnreadRepliesBar } from './UnreadRepliesBar';

/** A conversation or, with `parentId`, one of its threads. With `soughtId` it opens at that message. */
export function ChatPane({ channel, parentId, soughtId }) {
  const { memberIds } = channel;
  const navigation = useNavigation();
  const { gutter } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const people = usePeople();
  const clock = useClock();
  const writes = useMessageWrites();
  const feed = useRef(null);
  const [sheet, setSheet] = useState(null);
  const [photo, setPhoto] = useState(null);
  const [editedId, setEditedId] = useState(null);

  const attached = useKeptFiles(parentId ?? channel.id);
  const history = useShownHistory(channel, parentId, soughtId);
  const messageWith = (id) =>
    id && [history.data?.parent, ...(history.data?.items ?? [])].find((one) => one?.id === id);
  const [inSheet, edited] = [sheet?.id, editedId].map(messageWith);

  const pane = useMemo(
    () => ({
      people,
      members: people.membersOf({ memberIds }),
      clock,
      writes,
      inThread: Boolean(parentId),
      openSheet: (name, { id }) => setSheet({ name, id }),
      openThread: ({ id, channelId }) => navigation.navigate('Thread', { id, channelId }),
      viewPhoto: setPhoto,
      startEditing: ({ id }) => setEditedId(id),
    }),
    [people, memberIds, clock, writes, parentId, navigation],
  );

  return (
    <PaneContext value={pane}>
      <View className="mt-1.5 flex-1 overflow-hidden border-t border-divider">
        {!parentId && <UnreadRepliesBar channel={channel} />}
        <Loaded query={history} skeleton={<RowsSkeleton lines={2} />}>
          {() => (
            <MessageFeed
              key={history.place}
              ref={feed}
              channel={channel}
              parentId={parentId}
              history={history}
              soughtId={soughtId}
            />
          )}
        </Loaded>
      </View>
      <View style={{ paddingHorizontal: gutter, paddingBottom: Math.max(bottom, 12) }}>
        <TypingLine channelId={channel.id} parentId={parentId} />
        {edited && (
          <MessageEditor key={edited.id} message={edited} onDone={() => setEditedId(null)} />
        )}
        <Composer
          channel={channel}
          parentId={parentId}
          hidden={Boolean(edited)}
          onSent={() => feed.current?.showLatest()}
        />
      </View>
      <AttachmentDrop onAttach={attached.add} />
      {inSheet && (
        <MessageSheets name={sheet.name} message={inSheet} onClose={() => setSheet(null)} />
      )}
      {photo && <ImageViewer {...photo} onClose={() => setPhoto(null)} />}
    </PaneContext>
  );
}
