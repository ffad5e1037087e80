// Pieces of SQL about a row of `messages m`, shared by Bugün's lists. $1 is the user's id.

export const MAIL_HEADING = `m.id, m.subject, m.received_at,
  json_build_object('name', m.from_name, 'email', m.from_email) AS "from"`;

export const IN_INBOX = `m.folder_id = (SELECT id FROM folders WHERE user_id = $1 AND kind = 'inbox')`;

export const ANSWERED = `EXISTS (
  SELECT FROM messages mine
   WHERE mine.user_id = $1 AND mine.thread_key = m.thread_key
     AND mine.state IN ('queued', 'sent') AND mine.received_at > m.received_at)`;

export const DISMISSED = `EXISTS (SELECT FROM today_marks k WHERE k.message_id = m.id AND k.dismissed)`;
