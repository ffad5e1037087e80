import { nameFilter, nameKey } from '@turna/common/turkish';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Chip } from '../../../components/Labels';
import { LongList } from '../../../components/LongList';
import { SearchField } from '../../../components/SearchField';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { emojiGroupNames, messageActionText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import emojiGroups from '../../../strings/emoji.json';

const USUAL = ['👍', '❤️', '😂', '🙏', '✅', '🎉'];
const COLUMNS = 7;

// Each emoji's Turkish name, then after a bar its other search words.
const wordsByEmoji = Object.assign({}, ...Object.values(emojiGroups));
let searchKeys;

function emojiMatching(typed) {
  searchKeys ??= Object.values(wordsByEmoji).map(nameKey);
  const matches = nameFilter(typed);
  if (Object.hasOwn(wordsByEmoji, typed)) return [typed];
  return Object.keys(wordsByEmoji).filter((_, index) => matches(searchKeys[index]));
}

const EmojiButton = ({ emoji, chosen, onPick }) => (
  <Tap
    label={`${emoji} ${wordsByEmoji[emoji].split('|')[0]}`}
    aria-pressed={chosen}
    feedback="row"
    className={`h-11 w-11 items-center justify-center self-center rounded-field ${chosen ? 'border border-accentLine bg-accentSoft' : ''}`}
    onPress={() => onPick(emoji)}
  >
    <Text size="display" weight="regular" allowFontScaling={false}>
      {emoji}
    </Text>
  </Tap>
);

export const UsualEmoji = ({ isChosen, onPick, children }) => (
  <View className="flex-row justify-between">
    {USUAL.map((emoji) => (
      <EmojiButton key={emoji} emoji={emoji} chosen={isChosen?.(emoji)} onPick={onPick} />
    ))}
    {children}
  </View>
);

export function EmojiPicker({ onPick }) {
  const [typed, setTyped] = useState('');
  const [group, setGroup] = useState(Object.keys(emojiGroups)[0]);
  const sought = typed.trim();

  function showGroup(name) {
    setTyped('');
    setGroup(name);
  }

  return (
    <View className="gap-1">
      <UsualEmoji onPick={onPick}>
        <EmojiButton emoji="👀" onPick={onPick} />
      </UsualEmoji>
      <SearchField label={messageActionText.searchEmoji} value={typed} onChangeText={setTyped} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 py-1.5"
      >
        {Object.entries(emojiGroupNames).map(([name, title]) => (
          <Chip
            key={name}
            title={title}
            active={!sought && name === group}
            onPress={() => showGroup(name)}
          />
        ))}
      </ScrollView>
      <View className="h-60">
        <LongList
          key={sought || group}
          data={sought ? emojiMatching(sought) : Object.keys(emojiGroups[group])}
          numColumns={COLUMNS}
          renderItem={({ item }) => <EmojiButton emoji={item} onPick={onPick} />}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<EmptyState icon={SearchX} title={commonText.noResults} />}
        />
      </View>
    </View>
  );
}
