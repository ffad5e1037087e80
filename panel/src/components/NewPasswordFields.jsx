import { signInLimits } from '@turna/common/limits';
import { activation } from '@turna/common/schemas/auth';
import { Form, Input } from 'antd';
import { ruleOf } from '../forms.js';

const sameAsPassword = (form) => ({
  async validator(_rule, value) {
    if (value !== form.getFieldValue('password')) throw new Error('Şifreler aynı değil');
  },
});

export function NewPasswordFields({ autoFocus }) {
  return (
    <>
      <Form.Item
        name="password"
        label="Yeni şifre"
        rules={[ruleOf(activation.shape.password)]}
        validateDebounce={600}
      >
        <Input.Password
          autoFocus={autoFocus}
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
    </>
  );
}
