import { useGroups } from '../api/directory.js';
import { useUsers } from '../api/users.js';
import { Tags } from './Tag.jsx';

const among = (ids, items = []) => items.filter(({ id }) => ids.includes(id));

export function GroupTags({ ids }) {
  return <Tags most={1} labels={among(ids, useGroups().data).map(({ name }) => name)} />;
}

export function ColleagueTags({ ids }) {
  return (
    <Tags most={4} labels={among(ids, useUsers().data).map(({ displayName }) => displayName)} />
  );
}
