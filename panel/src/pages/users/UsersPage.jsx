import { Button, Dropdown } from 'antd';
import { Download, Lock, Upload, UserRoundCheck, UserRoundX, UsersRound } from 'lucide-react';
import { useDownload } from '../../api/files.js';
import { useUsers } from '../../api/users.js';
import { AddButton } from '../../components/AddButton.jsx';
import { CountCards } from '../../components/CountCards.jsx';
import { Opener } from '../../components/Opener.jsx';
import { Page } from '../../components/Page.jsx';
import { standingOf } from './standing.jsx';
import { NewUserDrawer } from './UserDrawers.jsx';
import { UserImportDrawer } from './UserImportDrawer.jsx';
import { UserList } from './UserList.jsx';

const FORMATS = [
  { key: 'xlsx', label: 'Excel (.xlsx)' },
  { key: 'csv', label: 'CSV' },
];

export function UsersPage() {
  const { data: users } = useUsers();
  const download = useDownload();
  const count = (standing) => users?.filter((user) => standingOf(user) === standing).length;
  const exportAs = ({ key }) =>
    download(`/admin/users/export?format=${key}`, `kullanicilar.${key}`);

  const actions = (
    <>
      <Opener
        as={Button}
        icon={<Upload size={16} />}
        opens={(onClose) => <UserImportDrawer onClose={onClose} />}
      >
        İçe aktar
      </Opener>
      <Dropdown trigger={['click']} menu={{ items: FORMATS, onClick: exportAs }}>
        <Button icon={<Download size={16} />}>Dışa aktar</Button>
      </Dropdown>
      <AddButton opens={(onClose) => <NewUserDrawer onClose={onClose} />}>Kullanıcı ekle</AddButton>
    </>
  );

  return (
    <Page
      title="Kullanıcılar"
      hint="Hesap açın, düzenleyin veya devre dışı bırakın."
      actions={actions}
    >
      <CountCards
        counts={[
          { icon: UsersRound, tone: 'accent', label: 'Toplam kullanıcı', value: users?.length },
          { icon: UserRoundCheck, tone: 'success', label: 'Etkin', value: count('active') },
          { icon: Lock, tone: 'warning', label: 'Geçici olarak kilitli', value: count('locked') },
          { icon: UserRoundX, tone: 'plain', label: 'Devre dışı', value: count('disabled') },
        ]}
      />
      <UserList />
    </Page>
  );
}
