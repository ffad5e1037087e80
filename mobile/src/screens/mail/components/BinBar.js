import { useState } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Text } from '../../../components/Text';
import { folderText, messageText } from '../../../strings/mail';

export function BinBar({ folder: { totalCount }, onEmpty }) {
  const [asking, setAsking] = useState(false);
  if (totalCount === 0) return null;
  return (
    <View className="flex-row items-center justify-between pl-4 pr-2">
      <Text size="caption" weight="semibold" tone="textMuted">
        {folderText.count(totalCount)}
      </Text>
      <TextButton tone="danger" title={folderText.empty} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={messageText.forGoodQuestion(totalCount)}
          text={messageText.cannotUndo}
          confirmTitle={messageText.removeForGood}
          onConfirm={onEmpty}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
