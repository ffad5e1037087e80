import { formatPhone } from '@turna/common/phone';
import { Button } from 'antd';
import { Download, Upload } from 'lucide-react';
import { useState } from 'react';
import { useContacts, useDeleteContact } from '../../api/directory.js';
import { useDownload } from '../../api/files.js';
import { useUsers } from '../../api/users.js';
import { AddButton } from '../../components/AddButton.jsx';
import { Choices, useChoice } from '../../components/Choices.jsx';
import { ListCard } from '../../components/ListCard.jsx';
import { GroupTags } from '../../components/NameTags.jsx';
import { Opener } from '../../components/Opener.jsx';
import { Page } from '../../components/Page.jsx';
import { Person } from '../../components/Person.jsx';
import { actionsColumn, RowActions } from '../../components/RowActions.jsx';
import { matching, SearchBox } from '../../components/SearchBox.jsx';
import { EditUserDrawer } from '../users/UserDrawers.jsx';
import { ContactDrawer } from './ContactDrawer.jsx';
import { ContactImportDrawer } from './ContactImportDrawer.jsx';

const KINDS = { external: 'Kurum dışı', internal: 'Kurum içi' };

const asEntry = (user) => ({
  ...user,
  user,
  name: user.displayName,
  emails: [user.email],
  phones: [user.phone],
});

function EntryActions({ entry }) {
  const remove = useDeleteContact();
  if (entry.user)
    return (
      <RowActions
        of={entry.name}
        editor={(onClose) => <EditUserDrawer user={entry.user} onClose={onClose} />}
      />
    );
  return (
    <RowActions
      of={entry.name}
      editor={(onClose) => <ContactDrawer contact={entry} onClose={onClose} />}
      warning="Herkesin rehberinden kalkar."
      onDelete={() => remove.mutateAsync(entry.id)}
    />
  );
}

const columns = [
  {
    title: 'Kişi',
    render: ({ name, emails, title, company }) => (
      <Person name={name} email={emails[0]} line={[title, company].filter(Boolean).join(' · ')} />
    ),
  },
  {
    title: 'E-posta',
    ellipsis: true,
    responsive: ['md'],
    render: ({ emails }) => emails[0] ?? '—',
  },
  {
    title: 'Telefon',
    width: 170,
    responsive: ['sm'],
    render: ({ phones }) => (phones[0] ? formatPhone(phones[0]) : '—'),
  },
  {
    title: 'Grup',
    width: 170,
    responsive: ['xl'],
    render: ({ groupIds }) => <GroupTags ids={groupIds} />,
  },
  actionsColumn((entry) => <EntryActions entry={entry} />),
];

export function DirectoryPage() {
  const contacts = useContacts();
  const users = useUsers();
  const download = useDownload();
  const [kind, setKind] = useChoice(KINDS);
  const [typed, setTyped] = useState('');
  const [query, entries] =
    kind === 'external'
      ? [contacts, contacts.data]
      : [users, users.data?.filter(({ disabled }) => !disabled).map(asEntry)];

  const actions = (
    <>
      <Opener
        as={Button}
        icon={<Upload size={16} />}
        opens={(onClose) => <ContactImportDrawer onClose={onClose} />}
      >
        İçe aktar
      </Opener>
      <Button
        icon={<Download size={16} />}
        disabled={!contacts.data?.length}
        onClick={() => download('/admin/contacts/export', 'rehber.vcf')}
      >
        Dışa aktar
      </Button>
      <AddButton opens={(onClose) => <ContactDrawer onClose={onClose} />}>Kişi ekle</AddButton>
    </>
  );

  return (
    <Page
      title="Rehber"
      hint="Herkesin gördüğü kişiler. Çalışanların özel kişileri burada yer almaz."
      actions={actions}
    >
      <ListCard
        query={query}
        rows={matching(entries, typed, (entry) => [
          entry.name,
          entry.company,
          entry.title,
          entry.emails,
        ])}
        columns={columns}
        ofWhat="kişiden"
        empty="Ortak rehber boş. Müşteri ve tedarikçilerinizi ekleyin ya da bir dosyadan aktarın."
        toolbar={
          <>
            <SearchBox label="Ad, şirket veya e-posta ara" value={typed} onChange={setTyped} />
            <Choices aria-label="Kişi türü" labels={KINDS} value={kind} onChange={setKind} />
          </>
        }
      />
    </Page>
  );
}
