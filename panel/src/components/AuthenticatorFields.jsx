import { codeAnswer } from '@turna/common/schemas/auth';
import { Form, Input, QRCode, Typography } from 'antd';
import { ruleOf } from '../forms.js';

/** Shows an authenticator's secret, and asks for a first code to prove that it was taken in. */
export function AuthenticatorFields({ secret, uri }) {
  return (
    <>
      <div className="mb-5 flex flex-col items-center gap-3 rounded-[14px] bg-bg p-4 text-center">
        <QRCode type="svg" value={uri} size={176} aria-label="Doğrulama uygulaması için karekod" />
        <p className="text-textMuted">
          Karekodu doğrulama uygulamanıza okutun ya da şu anahtarı girin:
        </p>
        <Typography.Text copyable={{ text: secret }} strong>
          {secret.match(/.{4}/g).join(' ')}
        </Typography.Text>
      </div>
      <Form.Item
        name="authenticatorCode"
        label="Uygulamadaki kod"
        rules={[ruleOf(codeAnswer.shape.code)]}
        validateDebounce={1500}
      >
        <Input inputMode="numeric" autoComplete="one-time-code" />
      </Form.Item>
    </>
  );
}
