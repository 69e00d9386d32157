import {defineConfig} from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/shared/api/generated',
  logs: {file: false},
  plugins: [
    '@hey-api/typescript',
    // Metro does not tree-shake, so only the component schemas become runtime code.
    {
      name: 'zod',
      compatibilityVersion: 3,
      includeInEntry: true,
      requests: false,
      responses: false,
    },
  ],
});
