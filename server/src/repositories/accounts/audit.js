/** `subjectId` is the user whose account it concerns, and `detail` a few words, shown as they are. */
export const insertAuditEntry = (space, { action, actorId, subjectId, detail }) =>
  space.run(
    'INSERT INTO audit_entries (action, actor_id, subject_id, detail) VALUES ($1, $2, $3, $4)',
    [action, actorId, subjectId, detail],
  );

/** Newest first. `doneTo` keeps only what others did to that user. */
export const listAuditEntries = (space, { kind, doneTo, before, limit }) =>
  space.rows(
    `SELECT e.id, e.action, e.detail, e.created_at,
            a.display_name AS actor_name, s.display_name AS subject_name
       FROM audit_entries e
       LEFT JOIN users a ON a.id = e.actor_id
       LEFT JOIN users s ON s.id = e.subject_id AND s.id IS DISTINCT FROM e.actor_id
      WHERE ($1::text IS NULL OR (e.action IN ('signedIn', 'locked')) = ($1 = 'signIns'))
        AND ($2::uuid IS NULL OR (e.subject_id = $2 AND e.actor_id IS DISTINCT FROM $2))
        AND ($3::bigint IS NULL OR e.id < $3)
      ORDER BY e.id DESC LIMIT $4`,
    [kind, doneTo, before, limit],
  );
