import { Dropdown } from 'antd';
import { Ellipsis } from 'lucide-react';
import { useState } from 'react';
import { useMe } from '../../api/session.js';
import { useChangeUser, useUserAction } from '../../api/users.js';
import { RowActions } from '../../components/RowActions.jsx';
import { RowButton } from '../../components/RowButton.jsx';
import { useConfirm } from '../../components/useConfirm.js';
import { commandsFor } from './userCommands.js';
import { EditUserDrawer, NewLinkDrawer } from './UserDrawers.jsx';

export function UserActions({ user }) {
  const isMe = useMe().data?.id === user.id;
  const change = useChangeUser(user.id);
  const act = useUserAction(user.id);
  const confirm = useConfirm();
  const [renewing, setRenewing] = useState(false);

  const newLink = {
    key: 'link',
    label: user.activated ? 'Şifreyi sıfırla' : 'Yeni şifre bağlantısı',
    onClick: () => setRenewing(true),
  };
  const commands = commandsFor(user).map(({ label, action, changes, ...question }) => {
    const run = () => (changes ? change.mutateAsync(changes) : act.mutateAsync({ action }));
    return {
      key: label,
      label,
      danger: question.danger,
      onClick: () => confirm({ ...question, okText: label, run }),
    };
  });
  const items = isMe || user.disabled ? commands : [newLink, ...commands];

  return (
    <RowActions
      of={user.displayName}
      editor={(onClose) => <EditUserDrawer user={user} onClose={onClose} />}
    >
      <Dropdown trigger={['click']} placement="bottomRight" menu={{ items }}>
        <RowButton icon={Ellipsis} label="Diğer işlemler" of={user.displayName} />
      </Dropdown>
      {renewing && <NewLinkDrawer user={user} onClose={() => setRenewing(false)} />}
    </RowActions>
  );
}
