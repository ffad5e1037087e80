/** What a reader is shown, from `message_bodies b`, under the API's field names. */
export const MESSAGE_BODY = `
  b.body_html, b.body_text, b.remote_image_count,
  (SELECT coalesce(json_agg(json_build_object(
            'id', a.id, 'contentId', a.content_id, 'fileName', a.file_name, 'mimeType', a.mime_type,
            'sizeBytes', a.size_bytes) ORDER BY a.position), '[]')
     FROM attachments a WHERE a.message_id = b.message_id AND a.content_id IS NOT NULL) AS inline_images`;
