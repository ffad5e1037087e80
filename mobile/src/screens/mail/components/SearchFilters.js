import { formatDay } from '@turna/common/format';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folders from 'lucide-react-native/icons/folders';
import { useState } from 'react';
import { View } from 'react-native';
import { useFolders } from '../../../api/mail/hooks';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { DatePickerSheet } from '../../../components/DatePickerSheet';
import { Chip } from '../../../components/Labels';
import { useClock } from '../../../hooks/useClock';
import { searchText } from '../../../strings/mail';
import { NO_PERIOD } from '../searchParams';
import { optionOfFolder } from './FolderSheet';

const ANY = 'any';
const RANGE = 'range';
const PERIODS = [
  [ANY, searchText.anyTime],
  ...Object.entries(searchText.periods),
  [RANGE, searchText.range],
].map(([value, title]) => ({ value, title }));

function FolderFilter({ folderId = ANY, onChange }) {
  const { data: folders = [] } = useFolders();
  const [open, setOpen] = useState(false);
  const options = [
    { value: ANY, title: searchText.anyFolder, icon: Folders },
    ...folders.map(optionOfFolder),
  ];
  return (
    <>
      <Chip
        active={folderId !== ANY}
        title={options.find(({ value }) => value === folderId)?.title ?? searchText.folder}
        endIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={searchText.folder}
          options={options}
          value={folderId}
          onChoose={(chosen) => onChange({ folderId: chosen === ANY ? undefined : chosen })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function PeriodFilter({ days, from, to, onChange }) {
  const { today } = useClock();
  // `{ name, start? }`: the period, then for a range its first day, then its last.
  const [step, setStep] = useState(null);
  const close = () => setStep(null);
  const range = from && to && [from, to].map((day) => formatDay(day, 'd MMM yyyy')).join(' – ');

  function choose(chosen) {
    if (chosen === RANGE) setStep({ name: 'first' });
    else onChange({ ...NO_PERIOD, days: chosen === ANY ? undefined : chosen });
  }

  return (
    <>
      <Chip
        active={Boolean(from)}
        title={range || (from && searchText.periods[days]) || searchText.date}
        endIcon={ChevronDown}
        onPress={() => setStep({ name: 'period' })}
      />
      {step?.name === 'period' && (
        <ChoiceSheet
          title={searchText.date}
          options={PERIODS}
          value={range ? RANGE : (days ?? ANY)}
          onChoose={choose}
          onClose={close}
        />
      )}
      {step?.name === 'first' && (
        <DatePickerSheet
          title={searchText.firstDay}
          latest={today}
          onChoose={(start) => setStep({ name: 'last', start })}
          onClose={close}
        />
      )}
      {step?.name === 'last' && (
        <DatePickerSheet
          title={searchText.lastDay}
          earliest={step.start}
          latest={today}
          onChoose={(end) => onChange({ ...NO_PERIOD, from: step.start, to: end })}
          onClose={close}
        />
      )}
    </>
  );
}

/** `onChange` takes the screen's params that change. */
export function SearchFilters({ filters, days, onChange }) {
  const switches = filters.flagged ? ['flagged', 'hasAttachment'] : ['hasAttachment'];
  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-3 px-4 py-1.5">
      <FolderFilter folderId={filters.folderId} onChange={onChange} />
      <PeriodFilter days={days} from={filters.from} to={filters.to} onChange={onChange} />
      {switches.map((name) => (
        <Chip
          key={name}
          role="checkbox"
          aria-checked={Boolean(filters[name])}
          active={filters[name]}
          icon={filters[name] && Check}
          title={searchText[name]}
          onPress={() => onChange({ [name]: filters[name] ? undefined : '1' })}
        />
      ))}
    </View>
  );
}
