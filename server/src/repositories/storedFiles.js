export const insertStoredFiles = (space, files) =>
  space.run(
    'INSERT INTO stored_files (key, size_bytes) SELECT * FROM unnest($1::text[], $2::bigint[])',
    [files.map((file) => file.storageKey), files.map((file) => file.sizeBytes)],
  );
