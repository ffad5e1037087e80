const CONTACT = `id, 'external' AS kind, owner_id, name, company, title, notes, emails, phones,
  group_ids, shared, search_key`;

/** SQL for the rows of `contacts` that a user may see. `userId` is an SQL expression. */
const visibleTo = (userId) => `(NOT deleted AND (shared OR owner_id = ${userId}))`;

export const readBookChangeNo = (space) => space.value('SELECT change_no FROM address_book');

/** Every write starts here. The row stays locked until the commit, so writers take turns and a reader skips no change. */
export const raiseBookChangeNo = (space) =>
  space.value('UPDATE address_book SET change_no = change_no + 1 RETURNING change_no');

/** Whoever's it is, and even if deleted. */
export const findContactStanding = (space, id) =>
  space.row('SELECT owner_id, shared, deleted FROM contacts WHERE id = $1', [id]);

export const findContact = (space, userId, id) =>
  space.row(`SELECT ${CONTACT} FROM contacts WHERE ${visibleTo('$1')} AND id = $2`, [userId, id]);

export const listContactsSince = (space, userId, since = 0) =>
  space.rows(
    `SELECT ${CONTACT} FROM contacts WHERE ${visibleTo('$1')} AND change_no > $2 ORDER BY name, id`,
    [userId, since],
  );

export const listRemovedSince = (space, userId, since) =>
  space.rows(
    `SELECT id FROM contacts
      WHERE change_no > $2 AND (ever_shared OR owner_id = $1) AND ${visibleTo('$1')} IS NOT TRUE`,
    [userId, since],
  );

/** One page of those who hold all the `terms`: colleagues, external contacts or, without a `kind`, both. */
export const pageContacts = (space, userId, { kind, terms, after = [], limit }) =>
  space.rows(
    `SELECT * FROM (
       SELECT ${CONTACT} FROM contacts WHERE ${visibleTo('$1')}
        UNION ALL
       SELECT id, 'internal', NULL, display_name COLLATE turkish, NULL, title, NULL, ARRAY[email],
              array_remove(ARRAY[phone], NULL),
              ARRAY(SELECT g.id FROM colleague_groups JOIN contact_groups g ON g.id = group_id
                     WHERE user_id = u.id ORDER BY g.name),
              true, concat(search_key, replace(phone, '+', ' '))
         FROM users u WHERE NOT disabled
     ) everyone
      WHERE search_key LIKE ALL ($2) AND ($3::text IS NULL OR kind = $3)
        AND ($4::text IS NULL OR (name, id) > ($4, $5::uuid))
      ORDER BY name, id LIMIT $6`,
    [userId, terms.map((term) => `%${term}%`), kind, after[0], after[1], limit],
  );

export const countContactsOf = (space, ownerId) =>
  space.value(
    `SELECT count(*) FROM contacts
        WHERE NOT deleted AND (owner_id = $1 OR (owner_id IS NULL AND $1 IS NULL))`,
    [ownerId],
  );

/** A contact that exists keeps its owner. Groups that no longer exist are dropped. */
export const upsertContacts = (space, contacts, { ownerId, changeNo }) =>
  space.run(
    `INSERT INTO contacts AS c (id, owner_id, shared, ever_shared, name, company, title, notes,
                                emails, phones, group_ids, search_key, change_no)
     SELECT id, $2, shared, shared, name, company, title, notes, emails, phones,
            ARRAY(SELECT g.id FROM contact_groups g WHERE g.id = ANY ("groupIds") ORDER BY g.name),
            "searchKey", $3
       FROM json_to_recordset($1) AS given (
         id uuid, shared boolean, name text, company text, title text, notes text,
         emails text[], phones text[], "groupIds" uuid[], "searchKey" text)
     ON CONFLICT (id) DO UPDATE
        SET shared = excluded.shared, ever_shared = c.ever_shared OR excluded.shared,
            name = excluded.name, company = excluded.company, title = excluded.title,
            notes = excluded.notes, emails = excluded.emails, phones = excluded.phones,
            group_ids = excluded.group_ids, search_key = excluded.search_key, change_no = $3`,
    [JSON.stringify(contacts), ownerId, changeNo],
  );

export const markContactDeleted = (space, id, changeNo) =>
  space.run(
    `UPDATE contacts
        SET deleted = true, name = '', company = NULL, title = NULL, notes = NULL, emails = '{}',
            phones = '{}', group_ids = '{}', search_key = '', change_no = $2
      WHERE id = $1`,
    [id, changeNo],
  );

export const takeContactsOutOfGroup = (space, groupId, changeNo) =>
  space.run(
    `UPDATE contacts SET group_ids = array_remove(group_ids, $1), change_no = $2
      WHERE $1 = ANY (group_ids)`,
    [groupId, changeNo],
  );
