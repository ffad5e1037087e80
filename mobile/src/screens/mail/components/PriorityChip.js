import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useChangeMessage } from '../../../api/mail/hooks';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Chip } from '../../../components/Labels';
import { mailText, messageText, priorityNames } from '../../../strings/mail';

const PRIORITY_ICONS = { important: Flag, other: Inbox, canWait: Hourglass };
const PRIORITIES = Object.entries(priorityNames).map(([value, title]) => ({
  value,
  title,
  icon: PRIORITY_ICONS[value],
}));

export function PriorityChip({ message }) {
  const changeMessage = useChangeMessage();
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
      {choosing && (
        <ChoiceSheet
          title={mailText.priority}
          options={PRIORITIES}
          value={message.priority}
          onChoose={(priority) => changeMessage(message, { priority })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
