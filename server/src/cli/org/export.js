import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { SetupError } from '../../core/errors.js';
import { exportOrganisation } from '../../services/exports/organisation.js';
import { requireOrganisation } from './find.js';

const makeFolder = (path) =>
  mkdir(path, { recursive: true, mode: 0o700 }).catch(({ code }) => {
    throw new SetupError(`Cannot make the folder ${path}: ${code}`);
  });

export const exportAll = {
  options: { domain: 'DOMAIN', to: 'FOLDER' },

  async run(context, { domain, to }) {
    const { id, name } = await requireOrganisation(context, domain);
    const root = resolve(to);
    await makeFolder(root);
    if ((await readdir(root)).length > 0) throw new SetupError(`${root} is not empty.`);

    for await (const [path, content] of exportOrganisation(context, id)) {
      await makeFolder(dirname(join(root, path)));
      await writeFile(join(root, path), content, { flag: 'wx', mode: 0o600 });
    }
    console.log(`Exported ${name} to ${root}`);
  },
};
