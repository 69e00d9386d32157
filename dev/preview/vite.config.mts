import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const sourceExtensions = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
  '.json',
];

export default defineConfig(({mode}) => ({
  plugins: [
    react(),
    babel({
      presets: [
        {
          preset: () => ({plugins: ['react-native-worklets/plugin']}),
          // Babel is slow, so it reads only the files that can hold a worklet.
          rolldown: {filter: {code: /worklet|reanimated|gesture-handler/}},
        },
      ],
    }),
  ],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  // Unminified, so that a failed test's stack trace has the source's names.
  build: {
    outDir: '../../build/preview',
    minify: false,
    reportCompressedSize: false,
  },
  server: {strictPort: true},
}));
