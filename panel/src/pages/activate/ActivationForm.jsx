import { Alert, Button, Form, Input, Radio } from 'antd';
import { AuthenticatorFields } from '../../components/AuthenticatorFields.jsx';
import { NewPasswordFields } from '../../components/NewPasswordFields.jsx';
import { showFieldErrors } from '../../forms.js';

const usualMethodText = ({ method, sentTo }) =>
  ({
    sms: `SMS ile (${sentTo})`,
    email: `E-postayla (${sentTo})`,
    authenticator: 'Kurulu doğrulama uygulamamla',
  })[method];

export function ActivationForm({ token, offer, activate }) {
  const [form] = Form.useForm();
  const enrols = Form.useWatch('enrols', form);

  const submit = ({ password, authenticatorCode }) =>
    activate.mutate(
      { token, password, authenticatorCode },
      { onError: (error) => showFieldErrors(form, error) },
    );

  return (
    <Form
      form={form}
      layout="vertical"
      requiredMark={false}
      initialValues={{ enrols: false }}
      onFinish={submit}
    >
      <h1 className="text-[22px] font-bold leading-7 tracking-tight">
        Hoş geldiniz, {offer.displayName}
      </h1>
      <p className="mb-5 mt-1 text-textMuted">
        {offer.organisationName} hesabınız için bir şifre belirleyin.
      </p>
      <Form.Item label="İş e-postası" htmlFor="email">
        <Input id="email" value={offer.email} autoComplete="username" variant="filled" readOnly />
      </Form.Item>
      <NewPasswordFields autoFocus />
      <Form.Item name="enrols" label="Giriş kodunuzu nasıl almak istersiniz?">
        <Radio.Group
          vertical
          options={[
            { value: false, label: usualMethodText(offer) },
            { value: true, label: 'Doğrulama uygulaması kurarak (önerilir)' },
          ]}
        />
      </Form.Item>
      {enrols && <AuthenticatorFields {...offer.authenticator} />}
      {activate.error && !activate.error.fields && (
        <Form.Item>
          <Alert type="error" showIcon title={activate.error.message} />
        </Form.Item>
      )}
      <Button type="primary" htmlType="submit" size="large" block loading={activate.isPending}>
        Hesabı etkinleştir
      </Button>
    </Form>
  );
}
