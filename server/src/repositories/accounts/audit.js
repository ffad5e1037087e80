/** `subjectId` is the user whose account it concerns, and `detail` a few words, shown as they are. */
export const insertAuditEntry = (space, { action, actorId, subjectId, detail }) =>
  space.run(
    'INSERT INTO audit_entries (action, actor_id, subject_id, detail) VALUES ($1, $2, $3, $4)',
    [action, actorId, subjectId, detail],
  );
