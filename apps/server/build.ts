// Bundles the server and core into dist. The server's own dependencies stay in node_modules.
// esbuild and tsx are among them, so that one production install can both build and run.
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    'rotate-keys': 'src/rotation/main.ts',
    'ocr-process': 'src/adapters/ocr/ocr-process.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@mileage/')),
  // Some of core's dependencies are CommonJS and require Node's own modules.
  banner: { js: `const require = (await import('node:module')).createRequire(import.meta.url);` },
});
