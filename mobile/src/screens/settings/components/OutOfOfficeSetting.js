import { formatDay } from '@turna/common/format';
import Plane from 'lucide-react-native/icons/plane';
import { useState } from 'react';
import { useFailedOutOfOffice, useOutOfOffice } from '../../../api/compose/outOfOffice';
import { FailedSave } from '../../../components/FailedSave';
import { useClock } from '../../../hooks/useClock';
import { commonText } from '../../../strings/common';
import { outOfOfficeText } from '../../../strings/compose';
import { OutOfOfficeForm } from './OutOfOfficeForm';
import { SettingRow } from './SettingRow';

function describe({ enabled, firstDay, lastDay }, today) {
  if (!enabled) return { hint: outOfOfficeText.off };
  if (lastDay && lastDay < today) return { hint: outOfOfficeText.ended };
  if (firstDay > today) return { hint: outOfOfficeText.from(formatDay(firstDay, 'd MMMM')) };
  const hint = lastDay ? outOfOfficeText.until(formatDay(lastDay, 'd MMMM')) : outOfOfficeText.on;
  return { hint, hue: 'accent' };
}

export function OutOfOfficeSetting() {
  const { today } = useClock();
  const { data: setting, error, refetch } = useOutOfOffice();
  const failed = useFailedOutOfOffice();
  const [editing, setEditing] = useState(false);
  const unknown = { hint: error ? commonText.loadFailed : commonText.loading };

  return (
    <>
      <SettingRow
        icon={Plane}
        title={outOfOfficeText.away}
        onPress={() => (setting ? setEditing(true) : refetch())}
        {...(setting ? describe(setting, today) : unknown)}
      />
      {failed && <FailedSave entry={failed} className="mx-2 mb-2" />}
      {setting && (
        <OutOfOfficeForm
          setting={failed?.payload ?? setting}
          open={editing}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
