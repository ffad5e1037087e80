import { nameFilter, nameKey } from '@turna/common/turkish';
import { Select } from 'antd';
import { useGroups } from '../api/directory.js';
import { useUsers } from '../api/users.js';

const turkishSearch = { filterOption: (typed, { label }) => nameFilter(typed)(nameKey(label)) };

/** Offers active users. One who is already chosen stays, marked, when disabled. */
export function ColleagueSelect(props) {
  const { data: users = [], isPending } = useUsers();
  const options = users
    .filter(({ id, disabled }) => !disabled || [props.value].flat().includes(id))
    .map(({ id, displayName, email, disabled }) => ({
      value: id,
      label: disabled ? `${displayName} (devre dışı)` : displayName,
      email,
    }));
  const withAddress = ({ data }) => (
    <>
      {data.label} <span className="text-xs font-normal text-textMuted">{data.email}</span>
    </>
  );
  return (
    <Select
      placeholder="Kişi seçin"
      showSearch={turkishSearch}
      loading={isPending}
      options={options}
      optionRender={withAddress}
      {...props}
    />
  );
}

export function GroupSelect(props) {
  const { data: groups = [], isPending } = useGroups();
  const options = groups.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Select
      mode="multiple"
      placeholder="Grup seçin"
      showSearch={turkishSearch}
      loading={isPending}
      options={options}
      {...props}
    />
  );
}
