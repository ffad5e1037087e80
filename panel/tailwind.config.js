import { createRequire } from 'node:module';
import { join } from 'node:path';

const { light } = createRequire(import.meta.url)('@turna/common/look/tokens.json');

export default {
  content: [join(import.meta.dirname, 'src/**/*.jsx')],
  theme: { colors: { transparent: 'transparent', ...light } },
};
