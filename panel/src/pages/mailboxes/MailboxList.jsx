import { useState } from 'react';
import { useMailboxes } from '../../api/mailboxes.js';
import { ListCard } from '../../components/ListCard.jsx';
import { Person } from '../../components/Person.jsx';
import { matching, SearchBox } from '../../components/SearchBox.jsx';
import { Tags } from '../../components/Tag.jsx';
import { LatestImport } from './import/ImportState.jsx';
import { LeaverTag } from './LeaverTag.jsx';
import { MailboxActions } from './MailboxActions.jsx';
import { UseBar } from './UseBar.jsx';

const columns = [
  {
    title: 'Posta kutusu',
    render: (mailbox) => (
      <Person
        name={mailbox.displayName}
        email={mailbox.email}
        badge={mailbox.disabled && <LeaverTag mailbox={mailbox} />}
      />
    ),
  },
  {
    title: 'Kullanım',
    width: '24%',
    sorter: (left, right) => left.usedBytes - right.usedBytes,
    render: (mailbox) => <UseBar mailbox={mailbox} />,
  },
  {
    title: 'Takma adresler',
    width: '18%',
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
    title: 'İşlemler',
    width: 86,
    render: (mailbox) => <MailboxActions mailbox={mailbox} />,
  },
];

export function MailboxList({ switcher }) {
  const mailboxes = useMailboxes();
  const [typed, setTyped] = useState('');
  return (
    <ListCard
      query={mailboxes}
      rows={matching(mailboxes.data, typed, (row) => [row.displayName, row.email, ...row.aliases])}
      columns={columns}
      ofWhat="posta kutusundan"
      toolbar={
        <>
          <SearchBox label="Ad veya adres ara" value={typed} onChange={setTyped} />
          {switcher}
        </>
      }
    />
  );
}
