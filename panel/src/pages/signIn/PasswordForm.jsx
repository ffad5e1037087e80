import { Alert, Button, Form, Input } from 'antd';
import { readEnding } from '../../api/token.js';
import { showFieldErrors } from '../../forms.js';
import { wordsOf } from './refusals.js';

/** The server alone checks these two fields, so that the first page need not load the schemas. */
export function PasswordForm({ signIn }) {
  const [form] = Form.useForm();
  const submit = (values) =>
    signIn.mutate(values, { onError: (error) => showFieldErrors(form, error) });
  const problem = signIn.error ? wordsOf(signIn.error) : readEnding();
  return (
    <Form
      form={form}
      initialValues={{ email: '', password: '' }}
      layout="vertical"
      requiredMark={false}
      onFinish={submit}
    >
      <h1 className="text-[22px] font-bold leading-7 tracking-tight">Giriş yapın</h1>
      <p className="mb-5 mt-1 text-textMuted">Kurumunuzun verdiği Turna hesabını kullanın.</p>
      <Form.Item name="email" label="İş e-postası">
        <Input autoFocus inputMode="email" autoComplete="username" autoCapitalize="none" />
      </Form.Item>
      <Form.Item name="password" label="Şifre">
        <Input.Password autoComplete="current-password" />
      </Form.Item>
      {problem && !signIn.error?.fields && (
        <Alert className="!mb-5" type="error" showIcon title={problem} />
      )}
      <Button type="primary" htmlType="submit" size="large" block loading={signIn.isPending}>
        Giriş yap
      </Button>
    </Form>
  );
}
