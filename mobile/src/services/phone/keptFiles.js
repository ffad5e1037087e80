import { Directory, File, Paths } from 'expo-file-system';

// Not in the cache, where the pickers leave their copies: the system may empty that at any time.
const folder = () => new Directory(Paths.document, 'outgoing');
const fileOf = (id) => new File(folder(), id);

export const keptFiles = {
  async keep(id, { uri }) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(id));
    return fileOf(id).size;
  },
  // React Native sends the file that such a body names.
  bodyOf: async (id) => (fileOf(id).exists ? { uri: fileOf(id).uri } : undefined),
  remove: async (id) => fileOf(id).exists && fileOf(id).delete(),
  ids: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
};
