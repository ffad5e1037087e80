import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { commonText } from '../../../strings/common';
import { composeText } from '../../../strings/compose';

function Notice({ icon, tone, fill, title, children }) {
  return (
    <View role="alert" className={`my-1.5 flex-row gap-2.5 rounded-field p-3 ${fill}`}>
      <Icon as={icon} size={18} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text size="secondary" weight="semibold" tone={tone}>
          {title}
        </Text>
        <Text size="caption" tone="textSoft" selectable>
          {children}
        </Text>
      </View>
    </View>
  );
}

/** What became of the mail, when it is more than a draft. */
export function DraftNotice({ state, gone, reasons }) {
  if (gone)
    return (
      <Notice
        icon={CircleCheck}
        tone="success"
        fill="bg-successSoft"
        title={composeText.alreadySent}
      >
        {composeText.alreadySentHint}
      </Notice>
    );
  if (state === 'queued')
    return (
      <Notice icon={Clock} tone="warning" fill="bg-warningSoft" title={commonText.queued}>
        {composeText.queuedHint}
      </Notice>
    );
  if (reasons.length === 0) return null;
  const title = state === 'failed' ? commonText.notSent : composeText.notSaved;
  return (
    <Notice icon={CircleAlert} tone="danger" fill="bg-dangerSoft" title={title}>
      {reasons.join('\n')}
    </Notice>
  );
}
