import { Button, Skeleton } from 'antd';
import { CircleCheck, Link2Off } from 'lucide-react';
import { useSearchParams } from 'react-router';
import { useActivate, useActivationOffer } from '../../api/activation.js';
import { EntryLayout } from '../../components/EntryLayout.jsx';
import { LoadFailure } from '../../components/Loaded.jsx';
import { Outcome } from '../../components/Outcome.jsx';
import { ActivationForm } from './ActivationForm.jsx';

function Activation({ token }) {
  const { data: offer, error, refetch } = useActivationOffer(token);
  const activate = useActivate();

  if (activate.isSuccess) {
    return (
      <Outcome
        icon={CircleCheck}
        title="Hesabınız hazır"
        hint={`${offer.email} adresiyle giriş yapabilirsiniz.`}
      >
        <Button type="primary" href="/app/">
          Turna’yı aç
        </Button>
      </Outcome>
    );
  }
  if (offer) return <ActivationForm token={token} offer={offer} activate={activate} />;
  if (!error) return <Skeleton active paragraph={{ rows: 6 }} />;
  if (['linkExpired', 'invalid'].includes(error.code)) {
    return (
      <Outcome
        icon={Link2Off}
        title="Bağlantı geçersiz"
        hint="Bu bağlantı kullanılmış ya da süresi dolmuş. Yöneticinizden yenisini isteyin."
      />
    );
  }
  return <LoadFailure error={error} refetch={refetch} />;
}

export function ActivatePage() {
  const [search] = useSearchParams();
  return (
    <EntryLayout>
      <Activation token={search.get('token')} />
    </EntryLayout>
  );
}
