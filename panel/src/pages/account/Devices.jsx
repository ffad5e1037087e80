import { Button } from 'antd';
import { Monitor, Smartphone } from 'lucide-react';
import { useSignOutDevice } from '../../api/account.js';
import { Moment } from '../../components/Moment.jsx';
import { CardRow, TitledCard } from '../../components/Page.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useConfirm } from '../../components/useConfirm.js';

function Device({ id, device, createdAt, current }) {
  const signOut = useSignOutDevice();
  const confirm = useConfirm();
  const name = device ?? 'Bilinmeyen cihaz';
  const askToSignOut = () =>
    confirm({
      title: `${name} oturumu kapatılsın mı?`,
      content: 'O cihazda gönderilmeyi bekleyen iletiler silinir.',
      okText: 'Oturumu kapat',
      danger: true,
      run: () => signOut.mutateAsync(id),
      done: 'Oturum kapatıldı',
    });

  return (
    <CardRow
      icon={/Android|iOS/.test(name) ? Smartphone : Monitor}
      title={name}
      hint={
        <>
          Giriş: <Moment at={createdAt} />
        </>
      }
    >
      {current ? (
        <Tag tone="accent">Bu oturum</Tag>
      ) : (
        <Button onClick={askToSignOut}>Oturumu kapat</Button>
      )}
    </CardRow>
  );
}

export function Devices({ devices }) {
  return (
    <TitledCard title="Cihazlar">
      {devices.map((device) => (
        <Device key={device.id} {...device} />
      ))}
    </TitledCard>
  );
}
