import { App, Button, Drawer, Skeleton } from 'antd';
import { Menu, ShieldOff } from 'lucide-react';
import { Suspense, useState } from 'react';
import { Link, Outlet } from 'react-router';
import { EntryLayout } from '../components/EntryLayout.jsx';
import { Outcome } from '../components/Outcome.jsx';
import { Avatar } from '../components/Person.jsx';
import { Tag } from '../components/Tag.jsx';
import { Sidebar } from './Sidebar.jsx';

function Header({ me, onOpenMenu }) {
  return (
    <header className="flex h-[60px] items-center gap-2.5 border-b border-border bg-surface px-4 md:px-6">
      <div className="-ml-2 lg:hidden">
        <Button type="text" aria-label="Menü" icon={<Menu size={20} />} onClick={onOpenMenu} />
      </div>
      <span className="truncate font-semibold">{me.organisation.name}</span>
      <span className="hidden sm:flex">
        <Tag>{me.organisation.mailDomain}</Tag>
      </span>
      <Link to="/hesap" className="ml-auto flex items-center gap-2.5 py-1">
        <span className="hidden text-right sm:block">
          <span className="block text-[13px] font-semibold text-text">{me.displayName}</span>
          <span className="block text-xs text-textMuted">Kurum yöneticisi</span>
        </span>
        <Avatar name={me.displayName} email={me.email} />
        <span className="sr-only">Hesabım</span>
      </Link>
    </header>
  );
}

function AdministratorsOnly() {
  return (
    <EntryLayout caption="Yönetim paneli">
      <Outcome
        icon={ShieldOff}
        title="Panel yalnızca yöneticiler içindir"
        hint="Şifrenizi ve cihazlarınızı hesap sayfanızdan yönetebilirsiniz."
      >
        <Button type="primary" href="/panel/hesap">
          Hesabıma git
        </Button>
      </Outcome>
    </EntryLayout>
  );
}

export function Shell({ me }) {
  const [menuOpen, setMenuOpen] = useState(false);
  const closeMenu = () => setMenuOpen(false);
  if (me.role !== 'admin') return <AdministratorsOnly />;

  return (
    <App className="min-h-dvh bg-bg lg:pl-[248px]">
      <aside className="fixed inset-y-0 left-0 hidden w-[248px] overflow-y-auto border-r border-border bg-surface lg:block">
        <Sidebar />
      </aside>
      <Drawer
        aria-label="Menü"
        placement="left"
        size={264}
        closable={false}
        destroyOnHidden
        styles={{ body: { padding: 0 } }}
        open={menuOpen}
        onClose={closeMenu}
      >
        <Sidebar onNavigate={closeMenu} />
      </Drawer>
      <Header me={me} onOpenMenu={() => setMenuOpen(true)} />
      <main className="mx-auto max-w-[1400px] p-4 md:px-6">
        <Suspense fallback={<Skeleton active />}>
          <Outlet />
        </Suspense>
      </main>
    </App>
  );
}
