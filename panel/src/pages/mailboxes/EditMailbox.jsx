import { Form, InputNumber } from 'antd';
import { Pencil } from 'lucide-react';
import { useChangeMailbox } from '../../api/mailboxes.js';
import { FormDrawer } from '../../components/FormDrawer.jsx';
import { Opener } from '../../components/Opener.jsx';
import { RowButton } from '../../components/RowButton.jsx';

const GIGABYTE = 1024 ** 3;

function MailboxDrawer({ mailbox, onClose }) {
  const change = useChangeMailbox(mailbox.id);
  return (
    <FormDrawer
      title={mailbox.displayName}
      initialValues={{ quota: mailbox.quotaBytes / GIGABYTE }}
      onSave={({ quota }) => change.mutateAsync({ quotaBytes: Math.round(quota * GIGABYTE) })}
      onClose={onClose}
    >
      <Form.Item name="quota" label="Kota">
        <InputNumber min={0.1} decimalSeparator="," suffix="GB" />
      </Form.Item>
    </FormDrawer>
  );
}

export function EditMailbox({ mailbox }) {
  return (
    <Opener
      as={RowButton}
      icon={Pencil}
      label="Düzenle"
      of={mailbox.displayName}
      opens={(onClose) => <MailboxDrawer mailbox={mailbox} onClose={onClose} />}
    />
  );
}
