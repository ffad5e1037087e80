import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { commonText } from '../../../strings/common';
import { contactsText, reachText } from '../../../strings/contacts';
import { ContactAvatar } from './ContactAvatar';

const ICONS = { call: Phone, write: Mail, copy: Copy };

// Apart from its button, so that a recycled row does not draw three pictures again.
const ButtonFace = memo(({ action, disabled }) => {
  const lit = action === 'call' && !disabled;
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-full ${lit ? 'bg-accentSoft' : 'bg-raised'} ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon as={ICONS[action]} size={17} tone={lit ? 'accentText' : 'textSoft'} />
    </View>
  );
});

function hintOf(contact) {
  if (contact.waiting?.error) return { text: commonText.notSent, tone: 'danger' };
  if (contact.waiting) return { text: commonText.queued, tone: 'warning' };
  return { text: contact.company ?? contact.title ?? contact.emails[0], tone: 'textMuted' };
}

/** One row of a group's card. In a `narrow` list the avatar gives its room to the name. */
export const ContactRow = memo(({ contact, first, last, selected, narrow, onOpen, onReach }) => {
  const { name, phones, emails } = contact;
  const hint = hintOf(contact);
  const choices = {
    call: phones.length,
    write: emails.length,
    copy: phones.length + emails.length,
  };
  return (
    <View
      className={`mx-4 flex-row items-center overflow-hidden border-x border-t border-border pr-1.5 ${selected ? 'bg-accentSoft' : 'bg-surface'} ${first ? 'rounded-t-card' : ''} ${last ? 'rounded-b-card border-b' : ''}`}
    >
      <Tap
        label={[name, hint.text].filter(Boolean).join(', ')}
        aria-current={selected}
        className="min-h-[58px] flex-1 flex-row items-center gap-3 rounded-card py-2 pl-3"
        onPress={() => onOpen(contact)}
      >
        {!narrow && <ContactAvatar contact={contact} />}
        <View className="flex-1">
          <Text weight="semibold" lines={2}>
            {name}
          </Text>
          {Boolean(hint.text) && (
            <Text size="caption" tone={hint.tone} lines={1}>
              {hint.text}
            </Text>
          )}
        </View>
      </Tap>
      {Object.entries(choices).map(([action, count]) => (
        <Tap
          key={action}
          label={contactsText.actionOn(name, reachText[action])}
          disabled={count === 0}
          className="h-11 w-11 items-center justify-center rounded-full"
          onPress={() => onReach(action, contact)}
        >
          <ButtonFace action={action} disabled={count === 0} />
        </Tap>
      ))}
    </View>
  );
});
