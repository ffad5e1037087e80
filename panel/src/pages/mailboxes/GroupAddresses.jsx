import { groupAddressDetails } from '@turna/common/schemas/mailboxes';
import { Form, Input } from 'antd';
import { useState } from 'react';
import {
  useDeleteGroupAddress,
  useGroupAddresses,
  useSaveGroupAddress,
} from '../../api/mailboxes.js';
import { AddressInput } from '../../components/AddressInput.jsx';
import { FormDrawer } from '../../components/FormDrawer.jsx';
import { ListCard } from '../../components/ListCard.jsx';
import { ColleagueTags } from '../../components/NameTags.jsx';
import { Person } from '../../components/Person.jsx';
import { actionsColumn, RowActions } from '../../components/RowActions.jsx';
import { matching, SearchBox } from '../../components/SearchBox.jsx';
import { ColleagueSelect } from '../../components/selects.jsx';
import { ruleOf } from '../../forms.js';

const { shape } = groupAddressDetails;

export function GroupAddressDrawer({ address = { memberIds: [] }, onClose }) {
  const save = useSaveGroupAddress(address.id);
  return (
    <FormDrawer
      title={address.email ?? 'Grup adresi ekle'}
      initialValues={address}
      onSave={save.mutateAsync}
      onClose={onClose}
    >
      <Form.Item name="email" label="Adres" rules={[ruleOf(shape.email)]} validateDebounce={600}>
        <AddressInput />
      </Form.Item>
      <Form.Item
        name="name"
        label="Gönderen adı"
        extra="Bu adresten giden iletilerde görünür."
        rules={[ruleOf(shape.name)]}
      >
        <Input />
      </Form.Item>
      <Form.Item
        name="memberIds"
        label="Üyeler"
        extra="Her üye gelen iletilerin bir kopyasını alır ve bu adresten gönderebilir."
        rules={[ruleOf(shape.memberIds)]}
      >
        <ColleagueSelect mode="multiple" />
      </Form.Item>
    </FormDrawer>
  );
}

export function GroupAddressList({ switcher }) {
  const addresses = useGroupAddresses();
  const remove = useDeleteGroupAddress();
  const [typed, setTyped] = useState('');

  const columns = [
    { title: 'Adres', render: ({ name, email }) => <Person name={name} email={email} /> },
    {
      title: 'Üyeler',
      width: '50%',
      responsive: ['sm'],
      render: ({ memberIds }) => <ColleagueTags ids={memberIds} />,
    },
    actionsColumn((address) => (
      <RowActions
        of={address.email}
        editor={(onClose) => <GroupAddressDrawer address={address} onClose={onClose} />}
        warning="Bu adrese gelen yeni iletiler geri çevrilir. Eskileri üyelerin kutularında kalır."
        onDelete={() => remove.mutateAsync(address.id)}
      />
    )),
  ];

  return (
    <ListCard
      query={addresses}
      rows={matching(addresses.data, typed, ({ name, email }) => [name, email])}
      columns={columns}
      ofWhat="adresten"
      empty="Henüz grup adresi yok. info@ gibi, birkaç kişiye birden ulaşan bir adres ekleyin."
      toolbar={
        <>
          <SearchBox label="Grup adresi ara" value={typed} onChange={setTyped} />
          {switcher}
        </>
      }
    />
  );
}
