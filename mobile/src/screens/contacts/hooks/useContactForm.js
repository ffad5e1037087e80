import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@turna/common/phone';
import { contactDetails } from '@turna/common/schemas/contacts';
import { email, phone } from '@turna/common/schemas/fields';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useContactWrites } from '../../../api/contacts/hooks';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/context';
import { editorText } from '../../../strings/contacts';

/** Rows of one field each, any of which may be left blank. */
const rowsOf = (field) =>
  z
    .array(z.object({ value: z.preprocess((typed) => typed.trim() || null, field.nullable()) }))
    .transform((rows) => [...new Set(rows.flatMap(({ value }) => value ?? []))]);

const schema = contactDetails.extend({ emails: rowsOf(email), phones: rowsOf(phone) });

const toRows = (values = []) => (values.length > 0 ? values : ['']).map((value) => ({ value }));

const valuesOf = (contact = {}) => ({
  name: contact.name ?? '',
  company: contact.company ?? '',
  title: contact.title ?? '',
  notes: contact.notes ?? '',
  phones: toRows(contact.phones?.map(formatPhone)),
  emails: toRows(contact.emails),
  groupIds: contact.groupIds ?? [],
  shared: contact.shared ?? false,
});

/** The form of a contact, or without one of a new contact. Saving leads to that contact's page. */
export function useContactForm(contact) {
  const navigation = useNavigation();
  const { newId } = useServices();
  const { save } = useContactWrites();
  const toast = useToast();
  const [id] = useState(() => contact?.id ?? newId());
  const [saved, setSaved] = useState(false);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: valuesOf(contact) });
  const isNew = !contact;

  // In an effect, so that the guard against leaving has been lifted first.
  useEffect(() => {
    if (saved && isNew) navigation.replace('Person', { id });
    else if (saved) navigation.goBack();
  }, [saved, isNew, id, navigation]);

  const submit = form.handleSubmit(async (details) => {
    if (!(await save({ ...details, id }))) return;
    toast.show(editorText.saved);
    setSaved(true);
  });

  return { control: form.control, submit, unsaved: form.formState.isDirty && !saved };
}
