import {
  formatEventDays,
  formatEventHours,
  formatEventLength,
  formatMinutes,
  formatRepeat,
} from '@turna/common/calendar/wording';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { View } from 'react-native';
import { useSetEventReminder } from '../../../api/calendar/hooks';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { IconTile } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { eventText } from '../../../strings/calendar';

function reminderTitle(minutes) {
  if (minutes === null) return eventText.noReminder;
  return minutes === 0 ? eventText.atStart : eventText.before(formatMinutes(minutes));
}

const REMINDERS = [null, 0, 5, 15, 30, 60, 24 * 60].map((value) => ({
  value,
  title: reminderTitle(value),
}));

function Fact({ icon, hue, title, hint }) {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <IconTile icon={icon} hue={hue} />
      <View className="flex-1">
        <LinkedText weight="medium">{title}</LinkedText>
        {Boolean(hint) && (
          <Text size="caption" tone="textMuted">
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}

function Reminder({ event: { id, allDay, reminderMinutes: minutes } }) {
  const setReminder = useSetEventReminder();
  const [choosing, setChoosing] = useState(false);
  const title = reminderTitle(minutes);
  return (
    <>
      <Tap
        label={`${title}. ${eventText.changeReminder}`}
        className="rounded-thumb"
        onPress={() => setChoosing(true)}
      >
        <Fact
          icon={minutes === null ? BellOff : Bell}
          hue="accent"
          title={title}
          hint={eventText.changeReminder}
        />
      </Tap>
      {choosing && (
        <ChoiceSheet
          title={eventText.reminder}
          subtitle={allDay && eventText.allDayReminder}
          options={REMINDERS}
          value={minutes}
          onChoose={(reminderMinutes) => setReminder({ id, reminderMinutes })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function EventFacts({ event }) {
  const { timeZone } = useClock();
  const hours = [formatEventHours(event, timeZone), formatEventLength(event)];
  return (
    <View className="gap-1.5">
      <Fact
        icon={Clock}
        title={formatEventDays(event, timeZone)}
        hint={hours.filter(Boolean).join(' · ')}
      />
      {event.repeat && <Fact icon={Repeat} title={formatRepeat(event.repeat)} />}
      {Boolean(event.location) && <Fact icon={MapPin} title={event.location} />}
      <Reminder event={event} />
    </View>
  );
}
