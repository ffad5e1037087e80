import { groupDetails } from '@turna/common/schemas/contacts';
import { Form, Input } from 'antd';
import { useState } from 'react';
import { useContacts, useDeleteGroup, useGroups, useSaveGroup } from '../../api/directory.js';
import { AddButton } from '../../components/AddButton.jsx';
import { FormDrawer } from '../../components/FormDrawer.jsx';
import { ListCard } from '../../components/ListCard.jsx';
import { ColleagueTags } from '../../components/NameTags.jsx';
import { Page } from '../../components/Page.jsx';
import { Person } from '../../components/Person.jsx';
import { actionsColumn, RowActions } from '../../components/RowActions.jsx';
import { matching, SearchBox } from '../../components/SearchBox.jsx';
import { ColleagueSelect } from '../../components/selects.jsx';
import { ruleOf } from '../../forms.js';

function GroupDrawer({ group = {}, onClose }) {
  const save = useSaveGroup(group.id);
  return (
    <FormDrawer
      title={group.name ?? 'Grup ekle'}
      initialValues={group}
      onSave={save.mutateAsync}
      onClose={onClose}
    >
      <Form.Item name="name" label="Grup adı" rules={[ruleOf(groupDetails.shape.name)]}>
        <Input autoComplete="off" />
      </Form.Item>
      <Form.Item
        name="colleagueIds"
        label="Çalışanlar"
        extra="Kurum dışı kişileri gruba Rehber sayfasından ekleyebilirsiniz."
      >
        <ColleagueSelect mode="multiple" />
      </Form.Item>
    </FormDrawer>
  );
}

function GroupName({ group }) {
  const outsiders = useContacts().data?.filter(({ groupIds }) =>
    groupIds.includes(group.id),
  ).length;
  const line = `${group.colleagueIds.length} çalışan${outsiders ? ` · ${outsiders} kurum dışı kişi` : ''}`;
  return <Person name={group.name} line={line} />;
}

export function GroupsPage() {
  const groups = useGroups();
  const remove = useDeleteGroup();
  const [typed, setTyped] = useState('');

  const columns = [
    { title: 'Grup', render: (group) => <GroupName group={group} /> },
    {
      title: 'Çalışanlar',
      width: '50%',
      responsive: ['sm'],
      render: ({ colleagueIds }) => <ColleagueTags ids={colleagueIds} />,
    },
    actionsColumn((group) => (
      <RowActions
        of={group.name}
        editor={(onClose) => <GroupDrawer group={group} onClose={onClose} />}
        warning="Gruptaki kişiler silinmez, rehberde kalır."
        onDelete={() => remove.mutateAsync(group.id)}
      />
    )),
  ];

  return (
    <Page
      title="Gruplar"
      hint="Uygulamada kişiler bu gruplara göre sıralanır."
      actions={
        <AddButton opens={(onClose) => <GroupDrawer onClose={onClose} />}>Grup ekle</AddButton>
      }
    >
      <ListCard
        query={groups}
        rows={matching(groups.data, typed, ({ name }) => [name])}
        columns={columns}
        ofWhat="gruptan"
        empty="Henüz grup yok. Satış, Finans ya da Müşteriler gibi bir grup ekleyin."
        toolbar={<SearchBox label="Grup ara" value={typed} onChange={setTyped} />}
      />
    </Page>
  );
}
