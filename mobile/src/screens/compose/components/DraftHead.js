import { isEmail } from '@turna/common/addresses';
import { sendingLimits } from '@turna/common/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { AddressField } from '../../../components/AddressField';
import { TextButton } from '../../../components/Button';
import { FieldError, Input } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { composeText } from '../../../strings/compose';
import { SenderField } from './SenderField';

const FIELDS = ['to', 'cc', 'bcc'];

function errorText(error, addresses) {
  const wrong = error && addresses.find(({ email }) => !isEmail(email));
  return wrong ? composeText.wrongAddress(wrong.email) : error?.message;
}

/** Recipients and subject. Bilgi and Gizli take a line once they are asked for or filled. */
export function DraftHead({ draft, errors, autoFocus, onChange, onDone }) {
  const [opened, setOpened] = useState([]);
  const open = (field) => setOpened([...new Set([...opened, field])]);
  const isShown = (field) => field === 'to' || opened.includes(field) || draft[field].length > 0;
  const shown = FIELDS.filter(isShown);

  const openers = FIELDS.filter((field) => !isShown(field)).map((field) => (
    <TextButton
      key={field}
      title={composeText[field]}
      label={composeText.addField(composeText[field])}
      onPress={() => open(field)}
    />
  ));

  function changeRecipients(field, addresses) {
    open(field);
    onChange(field, addresses);
  }

  return (
    <>
      <SenderField value={draft.fromEmail} onChange={(email) => onChange('fromEmail', email)} />
      {shown.map((field) => (
        <AddressField
          key={field}
          label={composeText[field]}
          value={draft[field]}
          error={errorText(errors[field], draft[field])}
          end={field === shown.at(-1) && openers}
          autoFocus={field === 'to' ? autoFocus : opened.includes(field)}
          onChange={(addresses) => changeRecipients(field, addresses)}
        />
      ))}
      <View className="flex-row items-center gap-1 border-b border-border">
        <Text size="secondary" tone="textMuted" className="min-w-14">
          {composeText.subject}
        </Text>
        <Input
          label={composeText.subject}
          enterKeyHint="next"
          maxLength={sendingLimits.subjectLength}
          className="min-h-12 min-w-0 flex-1"
          value={draft.subject}
          onChangeText={(text) => onChange('subject', text)}
          onSubmitEditing={onDone}
        />
      </View>
      <FieldError>{errors.subject?.message ?? errors.bodyText?.message}</FieldError>
    </>
  );
}
