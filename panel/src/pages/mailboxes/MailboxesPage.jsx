import { formatSize } from '@turna/common/format';
import { AtSign, Database, Inbox, TriangleAlert } from 'lucide-react';
import { useMailboxes } from '../../api/mailboxes.js';
import { CountCards } from '../../components/CountCards.jsx';
import { Page } from '../../components/Page.jsx';
import { MailboxList } from './MailboxList.jsx';
import { isNearlyFull } from './UseBar.jsx';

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
  return (
    <Page
      title="Posta kutuları"
      hint="Kotaları ve adresleri yönetin. İletileri yalnızca sahipleri okuyabilir."
    >
      <CountCards counts={countsOf(mailboxes)} />
      <MailboxList />
    </Page>
  );
}
