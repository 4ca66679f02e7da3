import { execFileSync } from 'node:child_process';
import { expo } from '../../../app.json';
import withReleaseSigning from '../../../config/withReleaseSigning';

const templateScript = execFileSync(
  'tar',
  ['-xzOf', 'node_modules/expo/template.tgz', 'package/android/app/build.gradle'],
  { encoding: 'utf8' },
);

async function applyPlugin(contents: string): Promise<string> {
  const config = withReleaseSigning({ name: expo.name, slug: expo.slug });
  const { modResults } = await config.mods.android.appBuildGradle({
    ...config,
    modRequest: {},
    modResults: { contents, language: 'groovy' },
  });
  return modResults.contents;
}

test('a prebuild replaces the debug key of release builds with one from the environment', async () => {
  expect(expo.plugins).toContain('./config/withReleaseSigning');
  const script = await applyPlugin(templateScript);
  expect(script.match(/signingConfigs\.\w+$/gm)?.at(-1)).toBe('signingConfigs.release');
  expect(script.match(/(?<=System\.getenv\(')\w+/g)).toEqual([
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ]);
});

test('a repeated prebuild changes nothing', async () => {
  const script = await applyPlugin(templateScript);
  expect(await applyPlugin(script)).toBe(script);
});
