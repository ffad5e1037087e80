import { formatSize } from '@turna/common/format';
import { Database } from 'lucide-react';
import { NavLink } from 'react-router';
import { useStorageUse } from '../api/organisation.js';
import { Brand } from '../components/Brand.jsx';
import { sections } from './sections.js';
import { SignOutButton } from './SignOutButton.jsx';

const linkLook = ({ isActive }) =>
  `flex h-11 items-center gap-3 rounded-[10px] px-3.5 ${
    isActive ? '!bg-accent font-semibold !text-onAccent' : 'font-medium !text-textSoft hover:!bg-bg'
  }`;

function SpaceSize() {
  const { data: use } = useStorageUse();
  return (
    <div className="rounded-[14px] bg-bg p-3.5 text-[13px]">
      <div className="flex items-center gap-1.5 font-semibold">
        <Database size={15} className="text-accentText" /> Kuruma ayrılmış alan
      </div>
      <div className="mt-0.5 h-4 text-xs text-textMuted">
        {use && `${use.mailboxes} posta kutusu · ${formatSize(use.fileBytes + use.databaseBytes)}`}
      </div>
    </div>
  );
}

export function Sidebar({ onNavigate }) {
  return (
    <div className="flex min-h-full flex-col gap-3 p-4">
      <div className="p-1 pb-3">
        <Brand caption="Yönetim paneli" />
      </div>
      <nav aria-label="Yönetim paneli" className="flex flex-1 flex-col gap-1">
        {sections.map(({ path, label, icon: Icon }) => (
          <NavLink key={path} to={path} className={linkLook} onClick={onNavigate}>
            <Icon size={18} /> {label}
          </NavLink>
        ))}
      </nav>
      <SpaceSize />
      <SignOutButton />
    </div>
  );
}
