import { EditMailbox } from './EditMailbox.jsx';
import { ImportMailbox } from './import/ImportMailbox.jsx';

export function MailboxActions({ mailbox }) {
  return (
    <div className="-ml-2.5 flex">
      <EditMailbox mailbox={mailbox} />
      <ImportMailbox mailbox={mailbox} />
    </div>
  );
}
