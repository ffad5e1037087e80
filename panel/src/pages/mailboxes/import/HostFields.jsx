import { imapAccount } from '@turna/common/schemas/imports';
import { Form, Input, InputNumber, Select } from 'antd';
import { ruleOf } from '../../../forms.js';

const SECURITY = [
  { value: 'tls', label: 'SSL/TLS' },
  { value: 'starttls', label: 'STARTTLS' },
  { value: 'none', label: 'Şifresiz (iç ağ)' },
];

export const field = (name, label) => ({ name, label, rules: [ruleOf(imapAccount.shape[name])] });

export function HostFields() {
  const form = Form.useFormInstance();
  return (
    <>
      <Form.Item {...field('host', 'IMAP sunucusu')}>
        <Input placeholder="imap.ornek.com" autoCapitalize="none" />
      </Form.Item>
      <div className="grid grid-cols-2 gap-3">
        <Form.Item {...field('security', 'Güvenlik')}>
          <Select
            options={SECURITY}
            onChange={(security) => form.setFieldValue('port', security === 'tls' ? 993 : 143)}
          />
        </Form.Item>
        <Form.Item {...field('port', 'Bağlantı noktası')}>
          <InputNumber className="!w-full" controls={false} />
        </Form.Item>
      </div>
    </>
  );
}
