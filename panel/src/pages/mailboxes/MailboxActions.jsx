import { EditMailbox } from './EditMailbox.jsx';

export function MailboxActions({ mailbox }) {
  return (
    <div className="-ml-2.5 flex">
      <EditMailbox mailbox={mailbox} />
    </div>
  );
}
