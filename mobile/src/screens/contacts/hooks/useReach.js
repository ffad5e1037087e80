import { useNavigation } from '@react-navigation/native';
import { formatAddresses } from '@turna/common/addresses';
import { formatPhone } from '@turna/common/phone';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useCallback, useState } from 'react';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { useCopy } from '../../../hooks/useCopy';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { reachText } from '../../../strings/contacts';

/** The numbers and addresses that an action can take: 'call', 'write' or 'copy'. */
export function choicesFor(action, { phones, emails }) {
  const choices = [
    ...phones.map((value) => ({ value, title: formatPhone(value), icon: Phone })),
    ...emails.map((value) => ({ value, title: value, icon: Mail })),
  ];
  return {
    call: choices.slice(0, phones.length),
    write: choices.slice(phones.length),
    copy: choices,
  }[action];
}

/**
 * `reach(action, contact, choice?)` calls, writes or copies.
 * If there are several choices and none is given, `question` asks which: draw it.
 */
export function useReach() {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const copy = useCopy();
  const [asked, setAsked] = useState(null);

  const reach = useCallback(
    (action, contact, choice) => {
      const choices = choice ? [choice] : choicesFor(action, contact);
      if (choices.length > 1) return setAsked({ action, contact, choices });
      const [{ value, title }] = choices;
      if (action === 'call') return openLink(`tel:${value}`);
      if (action === 'copy') return copy(title);
      const to = formatAddresses([{ name: contact.name, email: value }]);
      return navigation.push('Compose', { to });
    },
    [navigation, openLink, copy],
  );

  const question = asked && (
    <ChoiceSheet
      title={reachText.which[asked.action]}
      subtitle={asked.contact.name}
      options={asked.choices}
      onChoose={(chosen) =>
        reach(
          asked.action,
          asked.contact,
          asked.choices.find(({ value }) => value === chosen),
        )
      }
      onClose={() => setAsked(null)}
    />
  );

  return { reach, question };
}
