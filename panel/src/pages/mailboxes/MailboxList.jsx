import { useState } from 'react';
import { useMailboxes } from '../../api/mailboxes.js';
import { ListCard } from '../../components/ListCard.jsx';
import { Person } from '../../components/Person.jsx';
import { matching, SearchBox } from '../../components/SearchBox.jsx';
import { Tags } from '../../components/Tag.jsx';
import { LatestImport } from './import/ImportState.jsx';
import { MailboxActions } from './MailboxActions.jsx';
import { UseBar } from './UseBar.jsx';

const columns = [
  {
    title: 'Posta kutusu',
    render: ({ displayName, email }) => <Person name={displayName} email={email} />,
  },
  {
    title: 'Kullanım',
    width: '22%',
    sorter: (left, right) => left.usedBytes - right.usedBytes,
    render: (mailbox) => <UseBar mailbox={mailbox} />,
  },
  {
    title: 'Takma adresler',
    responsive: ['md'],
    render: ({ aliases }) => <Tags labels={aliases} most={1} />,
  },
  {
    title: 'Aktarım',
    width: 160,
    responsive: ['lg'],
    render: (mailbox) => <LatestImport mailbox={mailbox} />,
  },
  {
    key: 'actions',
    title: 'İşlemler',
    width: 100,
    render: (mailbox) => <MailboxActions mailbox={mailbox} />,
  },
];

export function MailboxList() {
  const mailboxes = useMailboxes();
  const [typed, setTyped] = useState('');
  return (
    <ListCard
      query={mailboxes}
      rows={matching(mailboxes.data, typed, (row) => [row.displayName, row.email, ...row.aliases])}
      columns={columns}
      ofWhat="posta kutusundan"
      toolbar={<SearchBox label="Ad veya adres ara" value={typed} onChange={setTyped} />}
    />
  );
}
