import { flattenObject, omit } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { parseProductionConfig } from '../../../config/parseProductionConfig';
import sample from '../../../config/production.sample.json';
import { parseDeploymentConfig } from '../../../functions/commands/parseDeploymentConfig';
import { createProductionServices } from '../../../functions/src/createProductionServices';

const requiredNames = Object.keys(omit(flattenObject(sample), ['region']));

function parseWithSetting(name: string, value: unknown) {
  const settings = set(structuredClone(sample), name, value);
  return [parseProductionConfig(settings), parseDeploymentConfig(settings)];
}

test.each(requiredNames)('a missing or empty %s fails with its name', (name) => {
  expect(() => parseWithSetting(name, undefined)).toThrow(`${name}:`);
  expect(() => parseWithSetting(name, '')).toThrow(`${name}:`);
});

test.each(requiredNames.filter((name) => name.endsWith('Url')))('%s requires TLS', (name) => {
  expect(() => parseWithSetting(name, 'http://example.org')).toThrow(`${name}: must be`);
});

test.each(['regoin', 'minimumAppVerison', 'smtp.oauth', 'smtp.password'])(
  'the unknown setting %s fails with its name and without its value',
  (name) => {
    expect(() => parseWithSetting(name, 'value')).toThrow(
      new Error(`Invalid configuration. ${name}: is not a setting`),
    );
  },
);

test.each([
  ['smtp.from', 'Club <club@example.org>'],
  ['smtp.oauth2', { tokenUrl: 'https://example.org/token', clientId: 'client' }],
  ['appStoreUrl', null],
  ['firebase.authDomain', 'example.firebaseapp.com'],
])('the optional setting %s is accepted', (name, value) => {
  expect(() => parseWithSetting(name, value)).not.toThrow();
});

test.each([
  ['asia-south1', 'asia-south1'],
  [undefined, 'us-central1'],
])('the region %s gives the app and the functions %s', (value, region) => {
  expect(parseWithSetting('region', value)).toMatchObject([{ region }, { region }]);
});

test("the app's configuration holds none of the server's settings", () => {
  expect(JSON.stringify(parseProductionConfig(sample))).not.toMatch(/smtp|storage|push|founder/);
});

test('the functions read no secret while a deploy discovers them', () => {
  const getSecrets = jest.fn();
  const services = createProductionServices(parseDeploymentConfig(sample), getSecrets);
  expect(services.getConfig().appleAppId).toBe('ABCDE12345.org.example.clubroom');
  expect(getSecrets).not.toHaveBeenCalled();
});
