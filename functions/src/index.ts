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

setGlobalOptions({ secrets });

export = createFunctions(
  createProductionServices(() =>
    Object.fromEntries(
      [...parameters, ...secrets].map((setting) => [setting.name, setting.value()]),
    ),
  ),
);
