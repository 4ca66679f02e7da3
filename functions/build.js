const { buildSync } = require('esbuild');
const { dependencies } = require('./package.json');

// Bundling inlines @clubroom/domain, a workspace that Cloud Build could not install.
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies),
});
