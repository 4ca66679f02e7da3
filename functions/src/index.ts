import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import {
  createProductionServices,
  parametersSchema,
  secretsSchema,
} from './createProductionServices';

const parameters = parametersSchema.keyof().options.map((name) => defineString(name));
const secrets = secretsSchema.keyof().options.map((name) => defineSecret(name));

// The default of 100 instances exceeds a new project's Cloud Run quota, which fails the deploy.
setGlobalOptions({ secrets, maxInstances: 10, memory: '512MiB' });

export = createFunctions(
  createProductionServices(() =>
    Object.fromEntries(
      [...parameters, ...secrets].map((setting) => [setting.name, setting.value()]),
    ),
  ),
);
