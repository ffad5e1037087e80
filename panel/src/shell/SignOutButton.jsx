import { LogOut } from 'lucide-react';
import { useSignOut } from '../api/session.js';

export function SignOutButton() {
  const signOut = useSignOut();
  return (
    <button
      type="button"
      className="flex h-11 items-center gap-3 rounded-[10px] bg-dangerSoft px-3.5 font-semibold text-danger hover:brightness-95"
      disabled={signOut.isPending}
      onClick={() => signOut.mutate()}
    >
      <LogOut size={18} /> Çıkış yap
    </button>
  );
}
