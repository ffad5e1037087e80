export const pingDatabase = (registry) => registry.run('SELECT 1');
