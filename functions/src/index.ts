import { parseSettings } from '@clubroom/domain';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret } from 'firebase-functions/params';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFunctions } from './createFunctions';
import { createProductionServices } from './createProductionServices';
import { secretsSchema, serverSettingsSchema } from './serverSettings';

// The build writes this file beside the bundle.
const settingsJson = readFileSync(path.join(__dirname, 'settings.json'), 'utf8');
const settings = parseSettings(serverSettingsSchema, JSON.parse(settingsJson));

setGlobalOptions({
  region: settings.region,
  secrets: secretsSchema.keyof().options.map((name) => defineSecret(name)),
  // The default of 100 instances exceeds a new project's Cloud Run quota, which fails the deploy.
  maxInstances: 10,
  memory: '512MiB',
});

export = createFunctions(
  createProductionServices(settings, () => parseSettings(secretsSchema, process.env)),
);
