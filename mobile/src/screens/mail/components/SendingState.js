import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { useResend } from '../../../api/compose/hooks';
import { TextButton } from '../../../components/Button';
import { Tag } from '../../../components/Labels';
import { useToast } from '../../../hooks/useToast';
import { commonText } from '../../../strings/common';

export const SENDING_STATES = {
  queued: { icon: Clock, hue: 'warning', title: commonText.queued },
  failed: { icon: CircleAlert, hue: 'danger', title: commonText.notSent },
};

/** A row's last line while its mail waits, or after it failed. */
export function SendingState({ state }) {
  if (!(state in SENDING_STATES)) return null;
  const { title, ...look } = SENDING_STATES[state];
  return (
    <View className="items-start pt-1">
      <Tag {...look}>{title}</Tag>
    </View>
  );
}

/** Lies over the corner of a failed mail's row: a button cannot stand inside another. */
export function ResendButton({ messageId }) {
  const resend = useResend();
  const { showError } = useToast();
  return (
    <TextButton
      title={commonText.retry}
      className="absolute bottom-0 right-2"
      onPress={() => resend(messageId).catch(showError)}
    />
  );
}
