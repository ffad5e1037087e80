import { Button } from 'antd';
import { SearchX } from 'lucide-react';
import { EntryLayout } from '../components/EntryLayout.jsx';
import { Outcome } from '../components/Outcome.jsx';

export function NotFoundPage() {
  return (
    <EntryLayout>
      <Outcome
        icon={SearchX}
        title="Sayfa bulunamadı"
        hint="Adresi eksiksiz açtığınızdan emin olun."
      >
        <Button type="primary" href="/app/">
          Turna’yı aç
        </Button>
      </Outcome>
    </EntryLayout>
  );
}
