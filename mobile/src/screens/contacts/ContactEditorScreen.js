import { toE164 } from '@turna/common/phone';
import { Controller, useWatch } from 'react-hook-form';
import { usePerson } from '../../api/contacts/person';
import { useMe } from '../../api/profile/hooks';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/Field';
import { Header } from '../../components/Header';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Loaded } from '../../components/Loaded';
import { FormScroll, Screen } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { commonText } from '../../strings/common';
import { contactsText, editorText, personText } from '../../strings/contacts';
import { DuplicateWarning } from './components/DuplicateWarning';
import { GroupsField, RepeatedField } from './components/EditorFields';
import { ShareSwitch } from './components/ShareSwitch';
import { useContactForm } from './hooks/useContactForm';

function TypedDuplicates({ control, id }) {
  const [name, emails, phones] = useWatch({ control, name: ['name', 'emails', 'phones'] });
  const candidate = {
    id,
    name,
    emails: emails.map(({ value }) => value.trim().toLowerCase()),
    phones: phones.map(({ value }) => toE164(value.trim())),
  };
  return <DuplicateWarning candidate={candidate} />;
}

function Editor({ contact }) {
  const { control, submit, unsaved } = useContactForm(contact);
  const words = { control, autoCapitalize: 'words', autoComplete: 'off' };
  const header = (
    <Header closes title={contact ? editorText.title : contactsText.add}>
      <Button small title={commonText.save} onPress={submit} />
    </Header>
  );

  return (
    <Screen header={header}>
      <FormScroll>
        <FormField {...words} name="name" label={editorText.name} autoFocus={!contact} />
        <FormField {...words} name="company" label={editorText.company} />
        <FormField {...words} name="title" label={editorText.jobTitle} />
        <RepeatedField
          control={control}
          name="phones"
          label={editorText.phone}
          addTitle={editorText.addPhone}
          placeholder={editorText.phoneExample}
          inputMode="tel"
        />
        <RepeatedField
          control={control}
          name="emails"
          label={personText.email}
          addTitle={editorText.addEmail}
          placeholder={editorText.emailExample}
          inputMode="email"
        />
        <TypedDuplicates control={control} id={contact?.id} />
        <GroupsField control={control} />
        <FormField multiline control={control} name="notes" label={personText.notes} />
        <Controller
          control={control}
          name="shared"
          render={({ field }) => (
            <ShareSwitch hint={editorText.shareHint} on={field.value} onChange={field.onChange} />
          )}
        />
      </FormScroll>
      <LeaveGuard unsaved={unsaved} />
    </Screen>
  );
}

/** Its params are `{ id }` of the user's own contact, or nothing for a new one. */
export function ContactEditorScreen({ route }) {
  const id = route.params?.id;
  const query = usePerson({ id });
  const mine = query.data?.ownerId === useMe().id;
  if (!id || mine) return <Editor key={id} contact={query.data} />;
  return (
    <Screen header={<Header closes title={editorText.title} />}>
      <Loaded query={query} skeleton={<RowsSkeleton rows={3} />}>
        {() => <EmptyState title={editorText.readOnly} />}
      </Loaded>
    </Screen>
  );
}
