import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {serveStatic} from '@hono/node-server/serve-static';
import {Hono} from 'hono';
import {ApiError} from '../../http/errors.ts';

const require = createRequire(import.meta.url);

const PUBLIC_DIRECTORY = fileURLToPath(
  new URL('../../../public', import.meta.url),
);
const FONT_FILES = [
  require.resolve('@fontsource/figtree/files/figtree-latin-400-normal.woff2'),
  require.resolve('@fontsource/figtree/files/figtree-latin-600-normal.woff2'),
  require.resolve('@fontsource/fraunces/files/fraunces-latin-600-normal.woff2'),
];

export const assetsRouter = new Hono().basePath('/assets');

assetsRouter.use(async (context, next) => {
  await next();
  if (context.res.ok) {
    context.header('Cache-Control', 'public, max-age=3600');
  }
});
for (const file of FONT_FILES) {
  assetsRouter.get(`/${path.basename(file)}`, serveStatic({path: file}));
}
assetsRouter.get('/*', serveStatic({root: PUBLIC_DIRECTORY}), () => {
  throw new ApiError('not_found', 'No asset matches the path.');
});
