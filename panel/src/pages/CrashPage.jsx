import { Button } from 'antd';
import { CloudOff } from 'lucide-react';
import { EntryLayout } from '../components/EntryLayout.jsx';
import { Outcome } from '../components/Outcome.jsx';

/** Mostly seen when a page's code cannot be fetched: offline, or after an upgrade. */
export function CrashPage() {
  return (
    <EntryLayout>
      <Outcome icon={CloudOff} title="Sayfa açılamadı" hint="Bağlantınızı kontrol edip yenileyin.">
        <Button onClick={() => location.reload()}>Sayfayı yenile</Button>
      </Outcome>
    </EntryLayout>
  );
}
