import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseProductionConfig } from '../../../config/parseProductionConfig';
import appSample from '../../../config/production.sample.json';
import { createProductionServices } from '../../../functions/src/createProductionServices';

const functionsSample = {
  ...parseEnv(readFileSync('functions/.env.sample', 'utf8')),
  SMTP_PASSWORD: 'password',
  PUSH_GATEWAY_TOKEN: 'token',
  S3_SECRET_ACCESS_KEY: 'key',
};

describe.each([
  { name: 'app', sample: appSample, parse: parseProductionConfig },
  {
    name: 'functions',
    sample: functionsSample,
    parse: (settings: unknown) => createProductionServices(() => settings).getConfig(),
  },
])('$name configuration', ({ sample, parse }) => {
  const settingNames = Object.keys(sample);

  test('the sample is valid', () => {
    expect(parse(sample)).toMatchObject({ linkBaseUrl: 'https://clubroom.example.org' });
  });

  test.each(settingNames)('a missing or empty %s fails with its name', (name) => {
    expect(() => parse({ ...sample, [name]: undefined })).toThrow(`${name}:`);
    expect(() => parse({ ...sample, [name]: '' })).toThrow(`${name}:`);
  });

  test.each(settingNames.filter((name) => /url$/i.test(name)))('%s requires TLS', (name) => {
    expect(() => parse({ ...sample, [name]: 'http://example.org' })).toThrow(`${name}: must be`);
  });
});

test('the functions read no setting while a deploy discovers them', () => {
  const readSettings = jest.fn();
  createProductionServices(readSettings);
  expect(readSettings).not.toHaveBeenCalled();
});
