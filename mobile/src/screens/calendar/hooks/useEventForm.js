import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { formatEventDays } from '@turna/common/calendar/wording';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSaveEvent } from '../../../api/calendar/hooks';
import { useDirectory } from '../../../api/directory/hooks';
import { useMe } from '../../../api/profile/hooks';
import { useToast } from '../../../hooks/useToast';
import { eventEditorText } from '../../../strings/calendar';
import { changesOf, formSchema, valuesOf, withTimeChange } from '../eventForm';

export function useEventForm(event, isNew) {
  const { email: ownEmail, timeZone } = useMe();
  const navigation = useNavigation();
  const toast = useToast();
  const saveEvent = useSaveEvent();
  const colleagues = useDirectory().data?.active ?? [];
  const [before] = useState(() => valuesOf(event, timeZone));
  const [saved, setSaved] = useState(null);
  const form = useForm({ resolver: zodResolver(formSchema(timeZone)), defaultValues: before });
  const { field: when } = useController({ control: form.control, name: 'when' });
  const { field: addresses } = useController({ control: form.control, name: 'attendees' });

  const people = addresses.value.map((address) => {
    const colleague = colleagues.find(({ email }) => email === address.email);
    return { ...address, name: colleague?.name ?? address.name, userId: colleague?.id ?? null };
  });
  const invited = people.filter(({ email }) => email !== ownEmail);

  const submit = form.handleSubmit(async (values) => {
    const changes = changesOf(values, !isNew && before, timeZone);
    const answers = 'start' in changes ? [] : event.attendees;
    const attendees = invited.map((person) => ({
      ...person,
      response: answers.find(({ email }) => email === person.email)?.response ?? 'needsAction',
    }));
    const wanted = { ...event, ...changes, attendees };
    if (!(await saveEvent({ id: event.id, isNew, event: wanted, changes }))) return;
    toast.show(eventEditorText.saved(formatEventDays(wanted, timeZone)));
    setSaved(changes);
  });

  // Not before the render that lifts the guard against leaving.
  const { occurrence } = event;
  useEffect(() => {
    if (!saved) return;
    // A series with new days may no longer have the occurrence that it was opened from.
    const below = navigation.getState().routes.at(-2);
    const strands =
      !occurrence && below.params?.occurrence && ('start' in saved || 'repeat' in saved);
    navigation.pop(strands ? 2 : 1);
  }, [saved, occurrence, navigation]);

  return {
    form,
    submit,
    unsaved: form.formState.isDirty && !saved,
    when: when.value,
    changeTime: (change) => when.onChange(withTimeChange(when.value, change, timeZone)),
    addresses: { value: people, onChange: addresses.onChange },
    invited,
  };
}
