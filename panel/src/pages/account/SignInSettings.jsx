import { passwordProof } from '@turna/common/schemas/auth';
import { Button, Form, Input } from 'antd';
import { KeyRound, LifeBuoy, ShieldCheck } from 'lucide-react';
import {
  useAuthenticatorOffer,
  useChangePassword,
  useRemoveAuthenticator,
  useSetUpAuthenticator,
} from '../../api/account.js';
import { AuthenticatorFields } from '../../components/AuthenticatorFields.jsx';
import { FormDrawer } from '../../components/FormDrawer.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { NewPasswordFields } from '../../components/NewPasswordFields.jsx';
import { Opener } from '../../components/Opener.jsx';
import { CardRow, TitledCard } from '../../components/Page.jsx';
import { ruleOf } from '../../forms.js';

const CURRENT_PASSWORD = (
  <Form.Item
    name="currentPassword"
    label="Şimdiki şifre"
    rules={[ruleOf(passwordProof.shape.currentPassword)]}
  >
    <Input.Password autoComplete="current-password" />
  </Form.Item>
);

const methodText = ({ method, sentTo }) =>
  ({
    sms: `Kodlar SMS ile gelir (${sentTo})`,
    email: 'Kodlar kurtarma adresinize gelir',
    authenticator: 'Kodları doğrulama uygulamanız üretir',
  })[method];

function PasswordDrawer({ onClose }) {
  return (
    <FormDrawer
      title="Şifreyi değiştir"
      saved="Şifreniz değiştirildi"
      onSave={useChangePassword().mutateAsync}
      onClose={onClose}
    >
      {CURRENT_PASSWORD}
      <NewPasswordFields />
      <p className="text-[13px] text-textMuted">Diğer cihazlarınızdaki oturumlar kapanır.</p>
    </FormDrawer>
  );
}

function SetUpDrawer({ onClose }) {
  const offer = useAuthenticatorOffer();
  const setUp = useSetUpAuthenticator();
  return (
    <FormDrawer
      title="Doğrulama uygulaması kur"
      saved="Doğrulama uygulaması kuruldu"
      onSave={(values) => setUp.mutateAsync({ ...values, secret: offer.data?.secret })}
      onClose={onClose}
    >
      <Loaded query={offer}>{(authenticator) => <AuthenticatorFields {...authenticator} />}</Loaded>
      {CURRENT_PASSWORD}
    </FormDrawer>
  );
}

function RemovalDrawer({ onClose }) {
  return (
    <FormDrawer
      title="Doğrulama uygulamasını kaldır"
      action="Kaldır"
      saved="Doğrulama uygulaması kaldırıldı"
      onSave={useRemoveAuthenticator().mutateAsync}
      onClose={onClose}
    >
      <p className="mb-4">Giriş kodlarınız yeniden SMS ya da e-postayla gelir.</p>
      {CURRENT_PASSWORD}
    </FormDrawer>
  );
}

export function SignInSettings({ security }) {
  const enrolled = security.method === 'authenticator';
  return (
    <TitledCard title="Giriş ve güvenlik">
      <CardRow icon={KeyRound} title="Şifre" hint="Yöneticiler şifrenizi göremez">
        <Opener as={Button} opens={(onClose) => <PasswordDrawer onClose={onClose} />}>
          Şifreyi değiştir
        </Opener>
      </CardRow>
      <CardRow icon={ShieldCheck} title="İki adımlı doğrulama" hint={methodText(security)}>
        {enrolled && (
          <Opener as={Button} opens={(onClose) => <RemovalDrawer onClose={onClose} />}>
            Kaldır
          </Opener>
        )}
        <Opener as={Button} opens={(onClose) => <SetUpDrawer onClose={onClose} />}>
          {enrolled ? 'Yeniden kur' : 'Uygulama kur'}
        </Opener>
      </CardRow>
      <CardRow
        icon={LifeBuoy}
        title="Kurtarma adresi"
        hint={`${security.recoveryEmail} · Yöneticiniz değiştirebilir`}
      />
    </TitledCard>
  );
}
