import { useNavigation } from '@react-navigation/native';
import { mayRemoveMembers } from '@turna/common/chat/rules';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { View } from 'react-native';
import { useWrite } from '../../../api/outbox/hooks';
import { IconButton } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Tag } from '../../../components/Labels';
import { LongList } from '../../../components/LongList';
import { GroupLabel } from '../../../components/Section';
import { useLayout } from '../../../hooks/useLayout';
import { channelText, chatText } from '../../../strings/chat';
import { usePeople } from '../hooks/usePeople';
import { PersonRow } from './PersonRow';

/** A channel's members. The children scroll above them. */
export function MemberList({ channel, children }) {
  const navigation = useNavigation();
  const { myId, membersOf } = usePeople();
  const { listEnd } = useLayout();
  const removeMember = useWrite('removeChatMember');
  const [unwanted, setUnwanted] = useState(null);
  const members = membersOf(channel);
  const activeIds = members.filter(({ disabled }) => !disabled).map(({ id }) => id);
  const isChannel = channel.type === 'channel';
  const mayRemove = isChannel && mayRemoveMembers(myId, channel, activeIds);

  // The button lies over the row, since a control cannot hold another.
  function renderItem({ item: person }) {
    const removable = mayRemove && person.id !== myId;
    const tags = (
      <>
        {isChannel && person.id === channel.createdBy && (
          <Tag hue="accent">{channelText.creator}</Tag>
        )}
        {person.id === myId && <Tag>{chatText.you}</Tag>}
        {removable && <View className="w-11" />}
      </>
    );
    return (
      <View className="justify-center">
        <PersonRow
          person={person}
          role="link"
          // Its own text names it, tags included.
          label={undefined}
          end={tags}
          onPress={() => navigation.push('Person', { id: person.id })}
        />
        {removable && (
          <IconButton
            kind="quiet"
            icon={UserRoundMinus}
            label={channelText.removePerson(person.name)}
            className="absolute right-4"
            onPress={() => setUnwanted(person)}
          />
        )}
      </View>
    );
  }

  return (
    <View className="w-full max-w-[560px] flex-1 self-center">
      <LongList
        data={members}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: listEnd }}
        ListHeaderComponent={
          <View className="gap-5 px-4 pt-2">
            {children}
            <GroupLabel note={chatText.members(channel.memberIds.length)}>
              {channelText.members}
            </GroupLabel>
          </View>
        }
      />
      {unwanted && (
        <ConfirmSheet
          title={channelText.removeQuestion(unwanted.name)}
          text={channelText.removeWarning}
          confirmTitle={channelText.remove}
          onConfirm={() => removeMember({ channelId: channel.id, userId: unwanted.id })}
          onClose={() => setUnwanted(null)}
        />
      )}
    </View>
  );
}
