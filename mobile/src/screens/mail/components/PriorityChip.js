import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useChangeMessage } from '../../../api/mail/hooks';
import { useSenderRules, useSetSenderRule } from '../../../api/mail/senderRules';
import { Card } from '../../../components/Card';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Chip } from '../../../components/Labels';
import { SwitchRow } from '../../../components/Toggles';
import { useToast } from '../../../hooks/useToast';
import { priorityText } from '../../../strings/assistant';
import { mailText, messageText, priorityNames } from '../../../strings/mail';

const PRIORITY_ICONS = { important: Flag, other: Inbox, canWait: Hourglass };
const PRIORITIES = Object.entries(priorityNames).map(([value, title]) => ({
  value,
  title,
  hint: priorityText.hints[value],
  icon: PRIORITY_ICONS[value],
}));

function PrioritySheet({ message, onClose }) {
  const {
    priority,
    priorityManual,
    priorityReason,
    from: { email },
  } = message;
  const toast = useToast();
  const changeMessage = useChangeMessage();
  const setSenderRule = useSetSenderRule();
  const { data: rules = [] } = useSenderRules();
  const rule = rules.find((listed) => listed.email === email)?.rule;

  function makeRule(chosen) {
    setSenderRule({ email, rule: chosen });
    toast.show(priorityText.ruleSaved(priorityNames[chosen]));
  }

  function choose(chosen) {
    changeMessage(message, { priority: chosen });
    if (!email || chosen === rule) return;
    toast.show(priorityNames[chosen], {
      action: { label: priorityText.always, onPress: () => makeRule(chosen) },
    });
  }

  return (
    <ChoiceSheet
      title={mailText.priority}
      icon={!priorityManual && priorityReason ? Sparkles : undefined}
      subtitle={priorityManual ? priorityText.chosenByUser : priorityReason}
      options={PRIORITIES}
      value={priority}
      onChoose={choose}
      onClose={onClose}
    >
      {Boolean(email) && (
        <Card>
          <SwitchRow
            title={priorityText.always}
            hint={priorityText.alwaysHint(email, priorityNames[priority])}
            on={rule === priority}
            onChange={(on) => setSenderRule({ email, rule: on ? priority : null })}
          />
        </Card>
      )}
    </ChoiceSheet>
  );
}

export function PriorityChip({ message }) {
  const [choosing, setChoosing] = useState(false);
  const name = priorityNames[message.priority];

  return (
    <>
      <Chip
        active={message.priority === 'important'}
        icon={PRIORITY_ICONS[message.priority]}
        endIcon={ChevronDown}
        title={name}
        label={messageText.changePriority(name)}
        onPress={() => setChoosing(true)}
      />
      {choosing && <PrioritySheet message={message} onClose={() => setChoosing(false)} />}
    </>
  );
}
