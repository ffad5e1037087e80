import { formatAddresses, parseAddresses } from '@turna/common/addresses';
import { detailsOf, lengthOf } from '@turna/common/calendar/occurrences';
import { DAY_MS } from '@turna/common/calendar/times';
import { calendarLimits } from '@turna/common/limits';
import { capitalise } from '@turna/common/turkish';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useEvent } from '../../api/calendar/hooks';
import { useChannel } from '../../api/chat/channelHooks';
import { useDirectory } from '../../api/directory/hooks';
import { useMe } from '../../api/profile/hooks';
import { AddressField } from '../../components/AddressField';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/Field';
import { Header } from '../../components/Header';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Loaded } from '../../components/Loaded';
import { FormScroll, Screen } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { useServices } from '../../services/context';
import { eventEditorText as words, eventText } from '../../strings/calendar';
import { commonText } from '../../strings/common';
import { joinText } from '../../strings/joins';
import { Availability } from './components/Availability';
import { DayBeside } from './components/DayBeside';
import { TimeFields } from './components/TimeFields';
import { firstTimes, onClock, timesOf } from './eventForm';
import { useEventForm } from './hooks/useEventForm';

function EventEditor({ event, isNew }) {
  const { timeZone } = useMe();
  const { form, submit, unsaved, when, changeTime, addresses, invited } = useEventForm(
    event,
    isNew,
  );
  const { errors, isSubmitting } = form.formState;
  const wanted = timesOf(when, timeZone);
  const colleagues = invited.filter(({ userId }) => userId);
  const fitsInDay = !when.allDay && lengthOf(wanted) > 0 && lengthOf(wanted) <= DAY_MS;
  const scope = event.occurrence ? eventText.thisOne : event.repeat && eventText.wholeSeries;
  const sending = invited.length > 0 && {
    icon: Send,
    title: isNew ? words.saveAndInvite : words.saveAndTell,
  };
  const [attendeeError] = [errors.attendees].flat().filter(Boolean);

  return (
    <DayBeside times={wanted} onPickSlot={(start) => changeTime({ start })}>
      <Screen
        header={<Header closes title={isNew ? words.newTitle : words.editTitle} subtitle={scope} />}
        footer={
          <Button
            title={commonText.save}
            {...sending}
            busy={isSubmitting}
            className="w-full max-w-[528px] self-center"
            onPress={submit}
          />
        }
      >
        <FormScroll>
          <FormField
            control={form.control}
            name="title"
            label={words.name}
            autoFocus={!event.title}
          />
          <TimeFields
            when={when}
            canRepeat={!event.occurrence}
            error={errors.when?.message}
            onChange={changeTime}
          />
          <FormField
            control={form.control}
            name="location"
            label={words.location}
            icon={MapPin}
            placeholder={words.locationHint}
          />
          {!event.occurrence && (
            <AddressField
              framed
              label={eventText.attendees}
              placeholder={invited.length > 0 ? words.addAttendee : words.attendeesHint}
              error={(attendeeError?.email ?? attendeeError?.name ?? attendeeError)?.message}
              {...addresses}
            />
          )}
          {colleagues.length > 0 && fitsInDay && (
            <Availability
              eventId={event.id}
              colleagues={colleagues}
              wanted={wanted}
              onChoose={(start) => changeTime({ start: onClock(start, timeZone) })}
            />
          )}
          <FormField control={form.control} name="notes" label={words.notes} multiline />
        </FormScroll>
        <LeaveGuard unsaved={unsaved} />
      </Screen>
    </DayBeside>
  );
}

function NewEvent({ title = '', attendees = '', ...asked }) {
  const { id: userId, displayName, email, timeZone } = useMe();
  const { newId } = useServices();
  const [event] = useState(() => ({
    id: newId(),
    ...detailsOf({ title, ...firstTimes(asked, timeZone) }),
    organiserId: userId,
    organiser: { userId, email, name: displayName },
    attendees: parseAddresses(attendees),
    response: null,
    reminderMinutes: calendarLimits.usualReminderMinutes,
    timeZone,
  }));
  return <EventEditor isNew event={event} />;
}

function SavedEvent({ id, occurrence }) {
  const query = useEvent(id, occurrence);
  if (query.data?.response === null) return <EventEditor event={query.data} />;
  return (
    <Screen header={<Header closes title={words.editTitle} />}>
      <Loaded query={query} skeleton={<RowsSkeleton rows={5} lines={2} />}>
        {() => <EmptyState icon={Lock} title={words.notYours} />}
      </Loaded>
    </Screen>
  );
}

function ChannelEvent({ channelId }) {
  const me = useMe();
  const channel = useChannel(channelId);
  const directory = useDirectory();
  if (!channel.data || !directory.data)
    return (
      <Screen header={<Header closes title={words.newTitle} />}>
        <Loaded
          query={channel.data ? directory : channel}
          skeleton={<RowsSkeleton rows={5} lines={2} />}
        />
      </Screen>
    );
  const { type, name, memberIds } = channel.data;
  const invited = new Set(memberIds);
  const others = directory.data.active.filter(({ id }) => id !== me.id && invited.has(id));
  return (
    <NewEvent
      title={type === 'channel' ? joinText.meetingOf(capitalise(name)) : ''}
      attendees={formatAddresses(others)}
    />
  );
}

/**
 * Takes `{ id, occurrence? }` to edit, or `{ channelId }` to invite a conversation's members;
 * else any of `day`, `time`, `title` and `attendees` to start from.
 */
export function EventEditorScreen({ route: { params = {} } }) {
  if (params.id) return <SavedEvent {...params} />;
  return params.channelId ? <ChannelEvent {...params} /> : <NewEvent {...params} />;
}
