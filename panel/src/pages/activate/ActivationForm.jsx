import { signInLimits } from '@turna/common/limits';
import { activation } from '@turna/common/schemas/auth';
import { Alert, Button, Form, Input, Radio } from 'antd';
import { AuthenticatorFields } from '../../components/AuthenticatorFields.jsx';
import { ruleOf, showFieldErrors } from '../../forms.js';

const sameAsPassword = (form) => ({
  async validator(_rule, value) {
    if (value !== form.getFieldValue('password')) throw new Error('Şifreler aynı değil');
  },
});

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
      <Form.Item
        name="password"
        label="Yeni şifre"
        rules={[ruleOf(activation.shape.password)]}
        validateDebounce={600}
      >
        <Input.Password
          autoFocus
          autoComplete="new-password"
          placeholder={`En az ${signInLimits.shortestPassword} karakter`}
        />
      </Form.Item>
      <Form.Item
        name="repeat"
        label="Şifre tekrarı"
        dependencies={['password']}
        rules={[sameAsPassword]}
        validateDebounce={600}
      >
        <Input.Password autoComplete="new-password" />
      </Form.Item>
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
