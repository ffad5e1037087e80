import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { useWarnings } from '../../../api/today/hooks';
import { TextButton } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { warningText } from '../../../strings/assistant';

// Set close together, "rn" passes for "m".
const SPELLED_OUT = { letterSpacing: 1.2 };

export function FraudWarning({ message }) {
  const { warnings, verify } = useWarnings(message);
  const [asking, setAsking] = useState(false);
  if (warnings.length === 0) return null;

  return (
    <View
      role="alert"
      className="gap-1.5 rounded-card border border-danger bg-dangerSoft px-3.5 pt-3.5"
    >
      <View className="flex-row items-center gap-2">
        <Icon as={ShieldAlert} size={18} tone="danger" />
        <Text weight="semibold" tone="danger" className="flex-1">
          {warningText.title}
        </Text>
      </View>
      <Text size="secondary" tone="textSoft" selectable>
        {warningText.sender}
        <Text size="secondary" weight="semibold" style={SPELLED_OUT}>
          {message.from.email}
        </Text>
      </Text>
      {warnings.map((warning) => (
        <View key={warning.kind} className="flex-row gap-2">
          <View className="mt-2 h-1 w-1 rounded-full bg-danger" />
          <Text size="secondary" tone="textSoft" className="flex-1" selectable>
            {warningText.explain(warning)}
          </Text>
        </View>
      ))}
      <Text size="secondary" weight="medium">
        {warningText.advice}
      </Text>
      <TextButton
        title={warningText.verify}
        tone="danger"
        className="-ml-2 -mt-1.5 self-start"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={warningText.verifyQuestion}
          text={warningText.verifyWarning(message.from.email)}
          confirmTitle={warningText.confirmVerify}
          onConfirm={verify}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
