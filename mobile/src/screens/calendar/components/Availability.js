import { lengthOf } from '@turna/common/calendar/occurrences';
import { MINUTE_MS, msAt } from '@turna/common/calendar/times';
import { dayOf } from '@turna/common/days';
import { formatMoment } from '@turna/common/format';
import { View } from 'react-native';
import { useAvailability } from '../../../api/calendar/hooks';
import { useMe } from '../../../api/profile/hooks';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Labels';
import { GroupLabel } from '../../../components/Section';
import { TextSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { availabilityText } from '../../../strings/calendar';

const SHOWN_HOURS = ['08:00', '20:00'];

function Stretch({ period, scale: [from, to], className }) {
  const at = (instant) =>
    100 * Math.min(1, Math.max(0, (Date.parse(instant) - from) / (to - from)));
  const [left, right] = [at(period.start), at(period.end)];
  return (
    right > left && (
      <View
        className={`absolute ${className}`}
        style={{ left: `${left}%`, width: `${right - left}%` }}
      />
    )
  );
}

function BusyRow({ name, busy, wanted, scale }) {
  const clashes = busy.some(({ start, end }) => start < wanted.end && wanted.start < end);
  return (
    <View role="group" aria-label={name} className="flex-row items-center gap-2">
      <Text size="caption" lines={1} className="w-20">
        {name}
      </Text>
      <View aria-hidden className="h-3.5 flex-1 rounded-tail bg-raised">
        {busy.map((period) => (
          <Stretch
            key={period.start}
            period={period}
            scale={scale}
            className="inset-y-0 bg-outline"
          />
        ))}
        <Stretch
          period={wanted}
          scale={scale}
          className={`-inset-y-1 rounded-tail border-2 ${clashes ? 'border-danger' : 'border-accentText'}`}
        />
      </View>
      <Text
        size="caption"
        weight="medium"
        tone={clashes ? 'danger' : 'success'}
        className="min-w-12 text-right"
      >
        {clashes ? availabilityText.busy : availabilityText.free}
      </Text>
    </View>
  );
}

/** When the user and the invited `colleagues` are busy around the `wanted` time, and times that suit all. */
export function Availability({ eventId, colleagues, wanted, onChoose }) {
  const clock = useClock();
  const people = [{ userId: useMe().id, name: availabilityText.me }, ...colleagues];
  const day = dayOf(wanted.start, clock.timeZone);
  const scale = SHOWN_HOURS.map((time) => msAt(day, time, clock.timeZone));
  const { data, error } = useAvailability({
    userIds: colleagues.map(({ userId }) => userId),
    minutes: lengthOf(wanted) / MINUTE_MS,
    day,
    eventId,
  });
  const caption = (text) => (
    <Text size="caption" tone="textMuted">
      {text}
    </Text>
  );

  return (
    <View>
      <GroupLabel note={SHOWN_HOURS.join(' – ')}>{availabilityText.title}</GroupLabel>
      <Card role="region" aria-label={availabilityText.title} className="gap-3 p-3.5">
        {!data && (error ? caption(availabilityText.unknown) : <TextSkeleton />)}
        {data && (
          <>
            {people.map(({ userId, name }) => {
              const known = data.people.find((person) => person.userId === userId);
              return (
                known && (
                  <BusyRow
                    key={userId}
                    name={name}
                    busy={known.busy}
                    wanted={wanted}
                    scale={scale}
                  />
                )
              );
            })}
            {caption(
              data.suggestions.length > 0
                ? availabilityText.suggestions
                : availabilityText.noSuggestions,
            )}
            <View className="flex-row flex-wrap gap-x-1.5 gap-y-3">
              {data.suggestions.map((period) => (
                <Chip
                  key={period.start}
                  title={formatMoment(period.start, clock)}
                  active={period.start === wanted.start}
                  onPress={() => onChoose(period.start)}
                />
              ))}
            </View>
          </>
        )}
      </Card>
    </View>
  );
}
