/** What a reader is shown, from `message_bodies b`, under the API's field names. */
export const MESSAGE_BODY = `
  b.body_html, b.body_text, cardinality(b.remote_images) AS remote_image_count, b.trackers,
  (SELECT coalesce(json_agg(json_build_object(
            'id', a.id, 'contentId', a.content_id, 'fileName', a.file_name, 'mimeType', a.mime_type,
            'sizeBytes', a.size_bytes) ORDER BY a.position), '[]')
     FROM attachments a WHERE a.message_id = b.message_id AND a.content_id IS NOT NULL) AS inline_images`;

export const findRemoteImage = (space, userId, messageId, number) =>
  space.value(
    `SELECT b.remote_images[$3 + 1] AS url
         FROM messages m JOIN message_bodies b ON b.message_id = m.id
        WHERE m.user_id = $1 AND m.id = $2`,
    [userId, messageId, number],
  );

/** `{ name, count }` over a whole mailbox, the most frequent first. */
export const countTrackers = (space, userId) =>
  space.rows(
    `SELECT t.name, sum(t.count)::integer AS count
       FROM messages m JOIN message_bodies b ON b.message_id = m.id,
            jsonb_to_recordset(b.trackers) AS t (name text, count integer)
      WHERE m.user_id = $1 AND b.trackers <> '[]'
      GROUP BY t.name ORDER BY 2 DESC, t.name`,
    [userId],
  );
