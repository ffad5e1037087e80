import { imapAccount } from '@turna/common/schemas/imports';
import { Alert, Button, Form, Input, InputNumber, Select } from 'antd';
import { isUnderWay, useStartImapImport } from '../../../api/imports.js';
import { ruleOf, showFieldErrors } from '../../../forms.js';

const SECURITY = [
  { value: 'tls', label: 'SSL/TLS' },
  { value: 'starttls', label: 'STARTTLS' },
  { value: 'none', label: 'Şifresiz (iç ağ)' },
];

// A company's mailboxes come from one host, so it is typed once.
let lastHost = { port: 993, security: 'tls' };

const field = (name, label) => ({ name, label, rules: [ruleOf(imapAccount.shape[name])] });

function AccountForm({ mailbox, earlier }) {
  const [form] = Form.useForm();
  const start = useStartImapImport(mailbox.id);

  function submit(account) {
    lastHost = { host: account.host, port: account.port, security: account.security };
    start.mutate(account, { onError: (refusal) => showFieldErrors(form, refusal) });
  }

  return (
    <Form
      name="imap"
      form={form}
      layout="vertical"
      requiredMark={false}
      initialValues={earlier?.source ?? { ...lastHost, username: mailbox.email }}
      onFinish={submit}
    >
      <p className="mb-4 text-[13px] text-textMuted">
        İletiler klasörleri, tarihleri ve okundu bilgisiyle gelir. Eski sunucuda hiçbir şey
        değişmez; şifre, aktarım bitince silinir.
      </p>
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
      <Form.Item {...field('username', 'Kullanıcı adı')}>
        <Input autoComplete="off" autoCapitalize="none" />
      </Form.Item>
      <Form.Item {...field('password', 'Eski hesabın şifresi')}>
        {/* Keeps a browser from filling in the administrator's own password. */}
        <Input.Password autoComplete="new-password" />
      </Form.Item>
      {start.error && !start.error.fields && (
        <Alert className="!mb-4" type="error" showIcon title={start.error.message} />
      )}
      <Button block type="primary" htmlType="submit" loading={start.isPending}>
        {earlier?.state === 'done' ? 'Yenileri getir' : 'Aktarımı başlat'}
      </Button>
    </Form>
  );
}

export function ImapForm({ mailbox, jobs }) {
  const earlier = jobs.find(({ kind }) => kind === 'imap');
  return earlier && isUnderWay(earlier) ? (
    <Alert type="info" showIcon title="Aktarım sunucuda sürüyor. Bu sayfayı kapatabilirsiniz." />
  ) : (
    <AccountForm mailbox={mailbox} earlier={earlier} />
  );
}
