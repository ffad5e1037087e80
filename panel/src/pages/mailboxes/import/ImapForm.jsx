import { Alert, Button, Form, Input } from 'antd';
import { isUnderWay, useLastHost, useStartImapImport } from '../../../api/imports.js';
import { showFieldErrors } from '../../../forms.js';
import { field, HostFields } from './HostFields.jsx';

function AccountForm({ mailbox, earlier }) {
  const [form] = Form.useForm();
  const start = useStartImapImport(mailbox.id);
  const lastHost = useLastHost();
  const submit = (account) =>
    start.mutate(account, { onError: (refusal) => showFieldErrors(form, refusal) });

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
      <HostFields />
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
