import { formatTime } from '@turna/common/format';
import { fold } from '@turna/common/turkish';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useChangeProfile, useMe } from '../../../api/profile/hooks';
import { isKnownZone } from '../../../api/profile/knownZone';
import { CardList } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useClock';
import { useServices } from '../../../services/context';
import { settingsText } from '../../../strings/settings';
import { nameOfZone, zoneNames } from '../../../strings/timeZones';
import { SettingRow } from './SettingRow';

function ZoneSheet({ chosen, now, onClose }) {
  const changeProfile = useChangeProfile();
  const [ofDevice] = useState(useServices().deviceTimeZone);
  const [typed, setTyped] = useState('');
  const [offered] = useState(() =>
    [...new Set([chosen, ofDevice, ...Object.keys(zoneNames)])].filter(isKnownZone),
  );
  const zones = offered.filter((zone) =>
    fold(`${nameOfZone(zone)} ${zone}`).includes(fold(typed.trim())),
  );

  function choose(timeZone) {
    onClose();
    if (timeZone !== chosen) changeProfile({ timeZone });
  }

  return (
    <Sheet title={settingsText.timeZone} subtitle={settingsText.timeZoneHint} onClose={onClose}>
      <SearchField label={settingsText.findCity} value={typed} onChangeText={setTyped} />
      {zones.length === 0 ? (
        <Text tone="textMuted" className="py-4 text-center">
          {settingsText.noCity}
        </Text>
      ) : (
        <CardList>
          {zones.map((zone) => (
            <SettingRow
              key={zone}
              title={nameOfZone(zone)}
              hint={zone === ofDevice && settingsText.deviceZone}
              label={null}
              aria-current={zone === chosen}
              end={
                <>
                  {zone === chosen && <Icon as={Check} tone="accentText" />}
                  <Text size="secondary" tone="textMuted">
                    {formatTime(now, zone)}
                  </Text>
                </>
              }
              onPress={() => choose(zone)}
            />
          ))}
        </CardList>
      )}
    </Sheet>
  );
}

export function TimeZoneSetting() {
  const { timeZone } = useMe();
  const now = useNow();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <SettingRow
        icon={Globe}
        title={settingsText.timeZone}
        hint={`${nameOfZone(timeZone)} · ${formatTime(now, timeZone)}`}
        onPress={() => setChoosing(true)}
      />
      {choosing && <ZoneSheet chosen={timeZone} now={now} onClose={() => setChoosing(false)} />}
    </>
  );
}
