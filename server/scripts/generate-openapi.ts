import {readFile, writeFile} from 'node:fs/promises';
import {createApiRouter} from '../src/app.ts';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

const apiRouter = createApiRouter();
apiRouter.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
});
const document = apiRouter.getOpenAPI31Document({
  openapi: '3.1.0',
  info: {title: 'Octavo API', version: '1.0.0'},
  security: [{bearerAuth: []}],
});
const json = `${JSON.stringify(document, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_FILE, json);
} else if ((await readFile(OUTPUT_FILE, 'utf8')) !== json) {
  console.error(
    'openapi.json is out of date. Run `npm run generate:api` in the repository root.',
  );
  process.exitCode = 1;
}
