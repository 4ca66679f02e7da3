import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { findBundlePath, PLATFORMS } from './appBundles';

// Compiles the exported bundles with the compiler and flags of a Gradle release build. Expo's own
// bytecode export discards the JavaScript, which `npm run test:bundles` runs.
const hostName = process.platform === 'darwin' ? 'osx' : 'linux64';
const compilerPath = createRequire(require.resolve('react-native/package.json')).resolve(
  `hermes-compiler/hermesc/${hostName}-bin/hermesc`,
);

for (const platform of PLATFORMS) {
  const bundlePath = findBundlePath(platform);
  if (bundlePath === undefined) throw new Error(`no exported bundle for platform ${platform}`);
  const outputPath = bundlePath.replace(/\.js$/, '.hbc');
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(compilerPath, [...flags, '-out', outputPath, bundlePath], { stdio: 'inherit' });
}
