import { isBusy } from '@turna/common/calendar/occurrences';
import { formatRule, weekdayNames } from '@turna/common/calendar/wording';
import { weekdayOf } from '@turna/common/days';
import { formatDay } from '@turna/common/format';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Clock8 from 'lucide-react-native/icons/clock-8';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { DatePickerSheet } from '../../../components/DatePickerSheet';
import { FieldError } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { SwitchMark } from '../../../components/Toggles';
import { useClock } from '../../../hooks/useClock';
import { calendarText, eventEditorText as words } from '../../../strings/calendar';
import { TimeSheet } from './TimeSheet';

const ruleTitle = (rule) => (rule ? formatRule(rule) : words.noRepeat);

const RULES = [
  '',
  'FREQ=DAILY',
  'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;INTERVAL=2',
  'FREQ=MONTHLY',
  'FREQ=YEARLY',
].map((value) => ({ value, title: ruleTitle(value) }));

function Row({ icon, title, children }) {
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-1.5 px-3.5">
      <Icon as={icon} size={18} tone="textMuted" />
      <Text className="grow pl-1.5">{title}</Text>
      <View className="ml-auto max-w-full flex-row flex-wrap gap-x-1.5">{children}</View>
    </View>
  );
}

const Switch = ({ icon, title, on, onChange }) => (
  <Tap role="switch" feedback="row" label={title} aria-checked={on} onPress={() => onChange(!on)}>
    <Row icon={icon} title={title}>
      <SwitchMark on={on} />
    </Row>
  </Tap>
);

/** A value that opens a sheet: `children({ title, onClose })`. */
function Picked({ label, text, children }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap
        label={`${label}: ${text}`}
        className="min-h-11 justify-center rounded-thumb"
        onPress={() => setOpen(true)}
      >
        <View className="min-h-8 justify-center rounded-thumb bg-raised px-2.5">
          <Text size="secondary" weight="medium">
            {text}
          </Text>
        </View>
      </Tap>
      {open && children({ title: label, onClose: () => setOpen(false) })}
    </>
  );
}

function MomentRow({ icon, title, value: { day, time }, allDay, onChange }) {
  const thisYear = day.startsWith(useClock().today.slice(0, 4));
  return (
    <Row icon={icon} title={title}>
      <Picked
        label={words.dayOf(title)}
        text={
          thisYear
            ? `${formatDay(day, 'd MMMM')} ${weekdayNames[weekdayOf(day)]}`
            : formatDay(day, 'd MMM yyyy')
        }
      >
        {(sheet) => (
          <DatePickerSheet
            {...sheet}
            value={day}
            onChoose={(chosen) => onChange({ day: chosen, time })}
          />
        )}
      </Picked>
      {!allDay && (
        <Picked label={words.timeOf(title)} text={time}>
          {(sheet) => (
            <TimeSheet
              {...sheet}
              value={time}
              onChange={(chosen) => onChange({ day, time: chosen })}
            />
          )}
        </Picked>
      )}
    </Row>
  );
}

export function TimeFields({ when, canRepeat, error, onChange }) {
  const { allDay, start, end, rule, until } = when;
  const untilSheet = (sheet) => (
    <DatePickerSheet
      {...sheet}
      value={until}
      earliest={start.day}
      onChoose={(day) => onChange({ until: day })}
    >
      <Button
        kind="secondary"
        title={words.endless}
        onPress={() => {
          sheet.onClose();
          onChange({ until: null });
        }}
      />
    </DatePickerSheet>
  );

  return (
    <View>
      <CardList>
        <Switch
          icon={Sun}
          title={calendarText.allDay}
          on={allDay}
          onChange={(on) => onChange({ allDay: on })}
        />
        <MomentRow
          icon={Clock}
          title={words.start}
          value={start}
          allDay={allDay}
          onChange={(moment) => onChange({ start: moment })}
        />
        <MomentRow
          icon={Clock8}
          title={words.end}
          value={end}
          allDay={allDay}
          onChange={(moment) => onChange({ end: moment })}
        />
        {canRepeat && (
          <Row icon={Repeat} title={words.repeat}>
            <Picked label={words.repeat} text={ruleTitle(rule)}>
              {(sheet) => (
                <ChoiceSheet
                  {...sheet}
                  options={RULES}
                  value={rule}
                  onChoose={(chosen) => onChange({ rule: chosen })}
                />
              )}
            </Picked>
          </Row>
        )}
        {canRepeat && rule !== '' && (
          <Row icon={CalendarCheck} title={words.until}>
            <Picked
              label={words.until}
              text={until ? formatDay(until, 'd MMMM yyyy') : words.endless}
            >
              {untilSheet}
            </Picked>
          </Row>
        )}
        <Switch
          icon={CircleMinus}
          title={words.busy}
          on={isBusy(when)}
          onChange={(busy) => onChange({ busy })}
        />
      </CardList>
      <FieldError>{error}</FieldError>
    </View>
  );
}
