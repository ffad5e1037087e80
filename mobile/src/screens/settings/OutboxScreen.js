import CloudCheck from 'lucide-react-native/icons/cloud-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { writes } from '../../api/areas';
import { isHeld } from '../../api/outbox/order';
import { useSession } from '../../api/session/context';
import { Button } from '../../components/Button';
import { CardRow } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Footnote } from '../../components/Labels';
import { FormScroll, Screen } from '../../components/Screen';
import { useClock } from '../../hooks/useClock';
import { selectOnline } from '../../store/connection';
import { selectOutbox } from '../../store/outbox';
import { commonText } from '../../strings/common';
import { outboxText } from '../../strings/outbox';
import { OutboxRow } from './components/OutboxRow';
import { SettingGroup } from './components/SettingRow';

const MOST_ROWS = 100;

function FailedWrites({ failed }) {
  const { outbox } = useSession();
  const clock = useClock();
  const [unwanted, setUnwanted] = useState(null);
  return (
    <>
      <SettingGroup title={outboxText.failedGroup}>
        {failed.map((entry) => (
          <OutboxRow key={entry.id} entry={entry} clock={clock} note={entry.error}>
            <Button
              small
              kind="soft"
              title={commonText.retry}
              onPress={() => outbox.retry(entry)}
            />
            <Button
              small
              kind="secondary"
              title={outboxText.discard}
              onPress={() => setUnwanted(entry)}
            />
          </OutboxRow>
        ))}
      </SettingGroup>
      {failed.length > 1 && (
        <Button
          kind="secondary"
          title={outboxText.retryAll}
          onPress={() => failed.forEach(outbox.retry)}
        />
      )}
      {unwanted && (
        <ConfirmSheet
          title={outboxText.discardQuestion}
          text={outboxText.discardWarning}
          confirmTitle={outboxText.discard}
          onConfirm={() => outbox.giveUp(unwanted)}
          onClose={() => setUnwanted(null)}
        />
      )}
    </>
  );
}

function WaitingWrites({ waiting, entries }) {
  const clock = useClock();
  const online = useSelector(selectOnline);
  const noteOn = (entry) =>
    isHeld(entry, entries, writes[entry.kind]) ? outboxText.held : outboxText.sending;
  return (
    <SettingGroup title={outboxText.waitingGroup} note={!online && outboxText.untilOnline}>
      {waiting.slice(0, MOST_ROWS).map((entry) => (
        <OutboxRow key={entry.id} entry={entry} clock={clock} note={online && noteOn(entry)} />
      ))}
      {waiting.length > MOST_ROWS && (
        <CardRow title={outboxText.more(waiting.length - MOST_ROWS)} />
      )}
    </SettingGroup>
  );
}

export function OutboxScreen() {
  const entries = useSelector(selectOutbox);
  const failed = entries.filter(({ error }) => error);
  const waiting = entries.filter(({ error }) => !error);
  return (
    <Screen header={<Header title={outboxText.title} />}>
      {entries.length === 0 ? (
        <EmptyState icon={CloudCheck} title={outboxText.none} hint={outboxText.noneHint} />
      ) : (
        <FormScroll>
          {failed.length > 0 && <FailedWrites failed={failed} />}
          {waiting.length > 0 && <WaitingWrites waiting={waiting} entries={entries} />}
          <Footnote icon={HardDrive}>{outboxText.kept}</Footnote>
        </FormScroll>
      )}
    </Screen>
  );
}
