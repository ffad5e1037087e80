import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDeleteEvent } from '../../../api/calendar/hooks';
import { IconButton } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ScopeSheet } from '../../../components/events/ScopeSheet';
import { useToast } from '../../../hooks/useToast';
import { eventText } from '../../../strings/calendar';

export function OrganiserActions({ event }) {
  const { id, occurrence, attendees } = event;
  const navigation = useNavigation();
  const toast = useToast();
  const deleteEvent = useDeleteEvent();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const edit = (named) => navigation.navigate('EventEditor', named);
  const warning = eventText.deleteWarning(attendees.length > 0);

  async function remove(named) {
    navigation.goBack();
    if (await deleteEvent(named)) toast.show(eventText.deleted);
  }

  const deleteSheet = occurrence ? (
    <ScopeSheet
      title={eventText.deleteWhich}
      subtitle={warning}
      event={event}
      onChoose={remove}
      onClose={close}
    />
  ) : (
    <ConfirmSheet
      title={event.repeat ? eventText.deleteSeriesQuestion : eventText.deleteQuestion}
      text={warning}
      confirmTitle={eventText.delete}
      onConfirm={() => remove({ id })}
      onClose={close}
    />
  );

  return (
    <>
      <IconButton
        icon={Pencil}
        label={eventText.edit}
        onPress={() => (occurrence ? setAsking('edit') : edit({ id }))}
      />
      <IconButton icon={Trash} label={eventText.delete} onPress={() => setAsking('delete')} />
      {asking === 'edit' && (
        <ScopeSheet title={eventText.editWhich} event={event} onChoose={edit} onClose={close} />
      )}
      {asking === 'delete' && deleteSheet}
    </>
  );
}
