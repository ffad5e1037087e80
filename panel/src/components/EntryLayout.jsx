import { ShieldCheck } from 'lucide-react';
import { Brand } from './Brand.jsx';

/** One centred card, for the pages that come before a sign-in. */
export function EntryLayout({ caption = 'Hesabım', children }) {
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-6 bg-gradient-to-b from-accentSoft to-bg to-[260px] p-4">
      <Brand caption={caption} />
      <div className="w-full max-w-[440px] rounded-[18px] border border-border bg-surface p-6">
        {children}
      </div>
      <p className="flex items-center gap-1.5 text-[13px] text-textMuted">
        <ShieldCheck size={14} className="text-accentText" /> Reklam yok, takip yok.
      </p>
    </main>
  );
}
