import { formatSize } from '@turna/common/format';
import { AtSign, Database, Inbox, TriangleAlert } from 'lucide-react';
import { useMailboxes } from '../../api/mailboxes.js';
import { AddButton } from '../../components/AddButton.jsx';
import { Choices, useChoice } from '../../components/Choices.jsx';
import { CountCards } from '../../components/CountCards.jsx';
import { Page } from '../../components/Page.jsx';
import { GroupAddressDrawer, GroupAddressList } from './GroupAddresses.jsx';
import { ImportMany } from './import/ImportMany.jsx';
import { MailboxList } from './MailboxList.jsx';
import { isNearlyFull } from './UseBar.jsx';

const VIEWS = { people: 'Kişiler', groups: 'Grup adresleri' };

function countsOf(mailboxes) {
  const usedBytes = mailboxes?.reduce((sum, mailbox) => sum + mailbox.usedBytes, 0);
  return [
    { icon: Inbox, tone: 'accent', label: 'Posta kutusu', value: mailboxes?.length },
    {
      icon: Database,
      tone: 'success',
      label: 'Toplam kullanım',
      value: mailboxes && formatSize(usedBytes),
    },
    {
      icon: TriangleAlert,
      tone: 'warning',
      label: 'Dolmak üzere',
      value: mailboxes?.filter(isNearlyFull).length,
    },
    {
      icon: AtSign,
      tone: 'plain',
      label: 'Takma adres',
      value: mailboxes?.flatMap(({ aliases }) => aliases).length,
    },
  ];
}

export function MailboxesPage() {
  const { data: mailboxes } = useMailboxes();
  const [view, setView] = useChoice(VIEWS);
  const List = view === 'people' ? MailboxList : GroupAddressList;

  const newAddress = (close) => (
    <GroupAddressDrawer
      onClose={() => {
        close();
        setView('groups');
      }}
    />
  );

  return (
    <Page
      title="Posta kutuları"
      hint="Kotaları ve adresleri yönetin. İletileri yalnızca sahipleri okuyabilir."
      actions={
        <>
          <ImportMany mailboxes={mailboxes} />
          <AddButton opens={newAddress}>Grup adresi ekle</AddButton>
        </>
      }
    >
      <CountCards counts={countsOf(mailboxes)} />
      <List
        switcher={
          <Choices aria-label="Adres türü" labels={VIEWS} value={view} onChange={setView} />
        }
      />
    </Page>
  );
}
