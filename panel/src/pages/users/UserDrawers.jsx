import { formatPhone } from '@turna/common/phone';
import { newUser } from '@turna/common/schemas/users';
import { Checkbox, Form, Input } from 'antd';
import { useAddUser, useChangeUser, useUserAction } from '../../api/users.js';
import { AddressInput } from '../../components/AddressInput.jsx';
import { FormDrawer } from '../../components/FormDrawer.jsx';
import { GroupSelect } from '../../components/selects.jsx';
import { optionalRuleOf, ruleOf } from '../../forms.js';
import { useShowLink } from './useShowLink.jsx';

const { shape } = newUser;

const withPhone = (values) => ({ ...values, phone: values.phone || null });

function UserFields({ isNew }) {
  return (
    <>
      <Form.Item name="displayName" label="Ad soyad" rules={[ruleOf(shape.displayName)]}>
        <Input autoComplete="off" />
      </Form.Item>
      <Form.Item
        name="email"
        label="İş e-postası"
        rules={[ruleOf(shape.email)]}
        validateDebounce={600}
      >
        <AddressInput readOnly={!isNew} variant={isNew ? 'outlined' : 'filled'} />
      </Form.Item>
      <Form.Item
        name="recoveryEmail"
        label="Kurtarma adresi"
        extra="Kurum dışındaki kişisel adresi. Şifre bağlantısı ve giriş kodları buraya gider."
        rules={[ruleOf(shape.recoveryEmail)]}
        validateDebounce={1200}
      >
        <Input inputMode="email" autoComplete="off" />
      </Form.Item>
      <Form.Item name="title" label="Unvan" rules={[ruleOf(shape.title)]}>
        <Input />
      </Form.Item>
      <Form.Item
        name="phone"
        label="Cep telefonu"
        extra="Rehberde görünür. SMS açıksa giriş kodları bu numaraya gider."
        rules={[optionalRuleOf(shape.phone)]}
        validateDebounce={1200}
      >
        <Input inputMode="tel" autoComplete="off" />
      </Form.Item>
      <Form.Item name="groupIds" label="Gruplar">
        <GroupSelect />
      </Form.Item>
    </>
  );
}

const MAIL_LINK_FIELD = (
  <Form.Item name="mailLink" valuePropName="checked" initialValue>
    <Checkbox>Şifre bağlantısını kurtarma adresine gönder</Checkbox>
  </Form.Item>
);

export function NewUserDrawer({ onClose }) {
  const add = useAddUser();
  const showLink = useShowLink();

  async function save(values) {
    showLink({ ...values, ...(await add.mutateAsync(withPhone(values))) });
  }

  return (
    <FormDrawer
      title="Kullanıcı ekle"
      action="Hesabı aç"
      saved={null}
      onSave={save}
      onClose={onClose}
    >
      <UserFields isNew />
      {MAIL_LINK_FIELD}
    </FormDrawer>
  );
}

export function EditUserDrawer({ user, onClose }) {
  const change = useChangeUser(user.id);
  return (
    <FormDrawer
      title={user.displayName}
      initialValues={{ ...user, phone: user.phone && formatPhone(user.phone) }}
      onSave={(values) => change.mutateAsync(withPhone(values))}
      onClose={onClose}
    >
      <UserFields />
      <p className="text-[13px] text-textMuted">
        Kurtarma adresi ya da telefon değişirse kullanıcıya bildirilir.
      </p>
    </FormDrawer>
  );
}

export function NewLinkDrawer({ user, onClose }) {
  const act = useUserAction(user.id);
  const showLink = useShowLink();

  async function save({ mailLink }) {
    showLink({
      ...user,
      mailLink,
      ...(await act.mutateAsync({ action: 'reset-password', mailLink })),
    });
  }

  return (
    <FormDrawer
      title={user.displayName}
      action={user.activated ? 'Şifreyi sıfırla' : 'Bağlantı oluştur'}
      saved={null}
      onSave={save}
      onClose={onClose}
    >
      <p className="mb-4">
        {user.activated
          ? 'Şimdiki şifresi geçersiz olur ve tüm cihazlarındaki oturumu kapanır. Yeni şifresini tek kullanımlık bir bağlantıyla belirler.'
          : 'Şifresini belirlemesi için yeni bir bağlantı oluşturulur. Önceki bağlantı geçersiz olur.'}
      </p>
      {MAIL_LINK_FIELD}
    </FormDrawer>
  );
}
