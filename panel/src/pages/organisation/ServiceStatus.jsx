import { Button } from 'antd';
import {
  Check,
  CircleAlert,
  CircleHelp,
  HardDrive,
  Inbox,
  ListChecks,
  MessageSquareText,
  Minus,
  RefreshCw,
  Send,
  Sparkles,
} from 'lucide-react';
import { useServiceStatus } from '../../api/organisation.js';
import { Loaded, LoadFailure } from '../../components/Loaded.jsx';
import { Moment } from '../../components/Moment.jsx';
import { CardRow, TitledCard } from '../../components/Page.jsx';
import { Tag } from '../../components/Tag.jsx';

const SERVICES = {
  mailIn: { title: 'Gelen posta', icon: Inbox },
  mailOut: { title: 'Giden posta', icon: Send },
  files: { title: 'Dosya deposu', icon: HardDrive },
  sms: { title: 'SMS', icon: MessageSquareText },
  jobs: { title: 'Arka plan işleri', icon: ListChecks },
  assistant: { title: 'Yapay zekâ', icon: Sparkles },
};

const STATES = {
  working: { children: 'Çalışıyor', icon: Check, tone: 'success' },
  failing: { children: 'Çalışmıyor', icon: CircleAlert, tone: 'danger' },
  unknown: { children: 'Belirsiz', icon: CircleHelp, tone: 'warning' },
  off: { children: 'Kapalı', icon: Minus, tone: 'plain' },
};

const toRow = ({ service, state, detail, at }) => (
  <CardRow
    key={service}
    {...SERVICES[service]}
    hint={
      <>
        {detail}
        {at && (
          <>
            {' '}
            · <Moment at={at} />
          </>
        )}
      </>
    }
  >
    <Tag {...STATES[state]} />
  </CardRow>
);

export function ServiceStatus() {
  const status = useServiceStatus();
  const recheck = (
    <Button
      icon={<RefreshCw size={15} />}
      loading={status.isFetching}
      onClick={() => status.refetch()}
    >
      Denetle
    </Button>
  );
  // An earlier "Çalışıyor" must not stay up once the server stops answering.
  return (
    <TitledCard title="Hizmetler" end={recheck}>
      {status.error ? (
        <LoadFailure error={status.error} refetch={status.refetch} />
      ) : (
        <Loaded query={status}>{(services) => services.map(toRow)}</Loaded>
      )}
    </TitledCard>
  );
}
