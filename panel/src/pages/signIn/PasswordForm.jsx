import { credentials } from '@turna/common/schemas/auth';
import { Alert, Button, Form, Input } from 'antd';
import { readEnding } from '../../api/token.js';
import { ruleOf } from '../../forms.js';
import { wordsOf } from './refusals.js';

export function PasswordForm({ signIn }) {
  const problem = signIn.error ? wordsOf(signIn.error) : readEnding();
  return (
    <Form layout="vertical" requiredMark={false} onFinish={(values) => signIn.mutate(values)}>
      <h1 className="text-[22px] font-bold leading-7 tracking-tight">Giriş yapın</h1>
      <p className="mb-5 mt-1 text-textMuted">Kurumunuzun verdiği Turna hesabını kullanın.</p>
      <Form.Item
        name="email"
        label="İş e-postası"
        rules={[ruleOf(credentials.shape.email)]}
        validateTrigger={false}
      >
        <Input autoFocus inputMode="email" autoComplete="username" autoCapitalize="none" />
      </Form.Item>
      <Form.Item name="password" label="Şifre" rules={[ruleOf(credentials.shape.password)]}>
        <Input.Password autoComplete="current-password" />
      </Form.Item>
      {problem && <Alert className="!mb-5" type="error" showIcon title={problem} />}
      <Button type="primary" htmlType="submit" size="large" block loading={signIn.isPending}>
        Giriş yap
      </Button>
    </Form>
  );
}
