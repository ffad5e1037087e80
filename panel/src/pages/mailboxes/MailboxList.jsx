import { useState } from 'react';
import { useLatestImports } from '../../api/imports.js';
import { useMailboxes } from '../../api/mailboxes.js';
import { ListCard } from '../../components/ListCard.jsx';
import { Person } from '../../components/Person.jsx';
import { matching, SearchBox } from '../../components/SearchBox.jsx';
import { Tags } from '../../components/Tag.jsx';
import { ImportFilter, ImportState, stateOf } from './import/ImportState.jsx';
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
    render: ({ job }) => <ImportState job={job} />,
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
  const [filter, setFilter] = useState({ state: 'all' });
  const jobs = new Map(useLatestImports().map((job) => [job.userId, job]));
  const all = (mailboxes.data ?? []).map((mailbox) => ({ ...mailbox, job: jobs.get(mailbox.id) }));
  const rows = matching(all, typed, (row) => [row.displayName, row.email, ...row.aliases]).filter(
    ({ id, job }) => ['all', stateOf(job)].includes(filter.state) || filter.ids.includes(id),
  );

  // A row stays listed when its import moves on, or restarting a failed one would close its drawer.
  const filterBy = (state) =>
    setFilter({ state, ids: all.filter(({ job }) => stateOf(job) === state).map(({ id }) => id) });

  return (
    <ListCard
      query={mailboxes}
      rows={rows}
      columns={columns}
      ofWhat="posta kutusundan"
      toolbar={
        <>
          <SearchBox label="Ad veya adres ara" value={typed} onChange={setTyped} />
          {jobs.size > 0 && (
            <ImportFilter mailboxes={all} value={filter.state} onChange={filterBy} />
          )}
          {switcher}
        </>
      }
    />
  );
}
