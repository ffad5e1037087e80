import { formatSize } from '@turna/common/format';
import { Select } from 'antd';
import { useState } from 'react';
import { useGroups } from '../../api/directory.js';
import { useUsers } from '../../api/users.js';
import { Choices, useChoice } from '../../components/Choices.jsx';
import { ListCard } from '../../components/ListCard.jsx';
import { Moment } from '../../components/Moment.jsx';
import { GroupTags } from '../../components/NameTags.jsx';
import { Person } from '../../components/Person.jsx';
import { actionsColumn } from '../../components/RowActions.jsx';
import { matching, SearchBox } from '../../components/SearchBox.jsx';
import { Tag } from '../../components/Tag.jsx';
import { MailLinksButton } from './MailLinksButton.jsx';
import { standingOf, StandingTag } from './standing.jsx';
import { UserActions } from './UserActions.jsx';

const FILTERS = {
  all: 'Tümü',
  active: 'Etkin',
  waiting: 'Bekleyen',
  locked: 'Kilitli',
  disabled: 'Devre dışı',
};

const columns = [
  {
    title: 'Kullanıcı',
    render: (user) => (
      <>
        <Person
          name={user.displayName}
          email={user.email}
          badge={user.role === 'admin' && <Tag tone="accent">Yönetici</Tag>}
        />
        {standingOf(user) !== 'active' && (
          <div className="ml-11 mt-1 sm:hidden">
            <StandingTag user={user} />
          </div>
        )}
      </>
    ),
  },
  { title: 'Unvan', dataIndex: 'title', width: '16%', ellipsis: true, responsive: ['md'] },
  {
    title: 'Grup',
    width: '15%',
    responsive: ['xl'],
    render: ({ groupIds }) => <GroupTags ids={groupIds} />,
  },
  {
    title: 'Posta kutusu',
    dataIndex: 'usedBytes',
    width: 94,
    responsive: ['xl'],
    render: formatSize,
  },
  {
    title: 'Son giriş',
    dataIndex: 'lastSignInAt',
    width: 128,
    responsive: ['md'],
    render: (at) => (at ? <Moment at={at} /> : '—'),
  },
  { title: 'Durum', width: 122, responsive: ['sm'], render: (user) => <StandingTag user={user} /> },
  actionsColumn((user) => <UserActions user={user} />),
];

export function UserList() {
  const users = useUsers();
  const { data: groups = [] } = useGroups();
  const [typed, setTyped] = useState('');
  const [groupId, setGroupId] = useState('all');
  const [standing, setStanding] = useChoice(FILTERS);

  const rows = matching(users.data, typed, (user) => [user.displayName, user.email, user.title])
    .filter((user) => groupId === 'all' || user.groupIds.includes(groupId))
    .filter((user) => standing === 'all' || standingOf(user) === standing);

  const toolbar = (
    <>
      <SearchBox label="Ad veya e-posta ara" value={typed} onChange={setTyped} />
      <Select
        aria-label="Gruba göre süz"
        popupMatchSelectWidth={false}
        fieldNames={{ value: 'id', label: 'name' }}
        options={[
          { id: 'all', name: 'Tüm gruplar' },
          ...groups.map(({ id, name }) => ({ id, name })),
        ]}
        value={groupId}
        onChange={setGroupId}
      />
      {standing === 'waiting' && <MailLinksButton users={users.data} />}
      <Choices aria-label="Durum" labels={FILTERS} value={standing} onChange={setStanding} />
    </>
  );

  return (
    <ListCard query={users} rows={rows} columns={columns} toolbar={toolbar} ofWhat="kullanıcıdan" />
  );
}
