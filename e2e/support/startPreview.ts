import {rm} from 'node:fs/promises';
import path from 'node:path';
import {build, preview, type InlineConfig} from 'vite';

/** Builds the preview and serves it on a free port. Returns the teardown function. */
export default async function startPreview(): Promise<() => Promise<void>> {
  const outputDirectory = path.join(process.env.E2E_RUN_DIRECTORY!, 'preview');
  const config: InlineConfig = {
    root: path.join(import.meta.dirname, '../../dev/preview'),
    logLevel: 'error',
    build: {outDir: outputDirectory},
    preview: {host: '127.0.0.1', port: 0},
  };

  await build(config);
  const server = await preview(config);
  process.env.E2E_PREVIEW_URL = server.resolvedUrls!.local[0];

  return async () => {
    await server.close();
    await rm(outputDirectory, {recursive: true});
  };
}
