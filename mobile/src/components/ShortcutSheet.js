import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useShortcuts } from '../hooks/useShortcuts';
import { preferencesChanged } from '../store/preferences';
import { shortcutText } from '../strings/shortcuts';
import { Card } from './Card';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SwitchRow } from './Toggles';

export function ShortcutSheet({ keys, onClose }) {
  const dispatch = useDispatch();
  const off = useSelector((state) => state.preferences.shortcutsOff);
  return (
    <Sheet title={shortcutText.title} onClose={onClose}>
      <View className="flex-row flex-wrap gap-y-2">
        {Object.entries({ ...keys, ...shortcutText.everywhere }).map(([key, meaning]) => (
          <View key={key} className="w-1/2 flex-row items-center gap-2 pr-2">
            <View className="min-w-7 items-center rounded-thumb border border-border bg-raised p-1">
              <Text size="caption" weight="semibold">
                {key}
              </Text>
            </View>
            <Text size="secondary" tone="textSoft" className="shrink">
              {meaning}
            </Text>
          </View>
        ))}
      </View>
      <Card>
        <SwitchRow
          title={shortcutText.use}
          on={!off}
          onChange={(on) => dispatch(preferencesChanged({ shortcutsOff: !on }))}
        />
      </Card>
    </Sheet>
  );
}

/** Has `?` list a screen's `keys`. */
export function ShortcutHelp({ keys }) {
  const [open, setOpen] = useState(false);
  useShortcuts({ '?': () => setOpen(true) });
  return open && <ShortcutSheet keys={keys} onClose={() => setOpen(false)} />;
}
