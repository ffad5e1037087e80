import { Ban, Forward, Inbox } from 'lucide-react';
import { useMailboxes } from '../../api/mailboxes.js';
import { Tag } from '../../components/Tag.jsx';

/** Where a disabled user's new mail goes. */
export function LeaverTag({ mailbox: { leaverMail, redirectTo } }) {
  const heir = useMailboxes().data?.find(({ id }) => id === redirectTo);
  return {
    kept: <Tag icon={Inbox}>Devre dışı</Tag>,
    redirected: (
      <Tag icon={Forward} tone="blue">
        {heir?.displayName} alıyor
      </Tag>
    ),
    refused: (
      <Tag icon={Ban} tone="danger">
        Posta almıyor
      </Tag>
    ),
  }[leaverMail];
}
