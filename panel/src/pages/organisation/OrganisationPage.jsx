import { formatSize } from '@turna/common/format';
import { Database, Files, HardDrive, Inbox } from 'lucide-react';
import { useStorageUse } from '../../api/organisation.js';
import { useMe } from '../../api/session.js';
import { AuditList } from '../../components/AuditList.jsx';
import { Choices, useChoice } from '../../components/Choices.jsx';
import { CountCards } from '../../components/CountCards.jsx';
import { Page, TitledCard } from '../../components/Page.jsx';
import { MailVolume } from './MailVolume.jsx';
import { ServiceStatus } from './ServiceStatus.jsx';

const LOG_KINDS = { changes: 'İşlemler', signIns: 'Girişler' };

export function OrganisationPage() {
  const { name, storageSpaceId } = useMe().data?.organisation ?? {};
  const { data: use } = useStorageUse();
  const [kind, setKind] = useChoice(LOG_KINDS);

  return (
    <Page
      title="Kurum"
      hint={`${name} verileri yalnızca kuruma ayrılmış alanda durur: ${storageSpaceId}`}
    >
      <CountCards
        counts={[
          {
            icon: HardDrive,
            tone: 'accent',
            label: 'Toplam alan',
            value: use && formatSize(use.fileBytes + use.databaseBytes),
          },
          {
            icon: Files,
            tone: 'violet',
            label: 'İletiler ve dosyalar',
            value: use && formatSize(use.fileBytes),
          },
          {
            icon: Database,
            tone: 'blue',
            label: 'Veritabanı',
            value: use && formatSize(use.databaseBytes),
          },
          { icon: Inbox, tone: 'plain', label: 'Posta kutusu', value: use?.mailboxes },
        ]}
      />
      <div className="grid gap-4 xl:grid-cols-2">
        <ServiceStatus />
        <MailVolume />
      </div>
      <TitledCard
        title="Denetim kaydı"
        end={<Choices aria-label="Kayıt türü" labels={LOG_KINDS} value={kind} onChange={setKind} />}
      >
        <AuditList namesSubjects path={`/admin/audit?kind=${kind}`} />
      </TitledCard>
    </Page>
  );
}
