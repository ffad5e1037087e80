export const insertAuditEntry = (space, { action, actorId, subjectId }) =>
  space.run('INSERT INTO audit_entries (action, actor_id, subject_id) VALUES ($1, $2, $3)', [
    action,
    actorId,
    subjectId,
  ]);
