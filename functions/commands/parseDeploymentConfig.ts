import { parseSettings } from '@clubroom/domain';
import { difference, flattenObject } from 'es-toolkit';
import { parseProductionConfig } from '../../config/parseProductionConfig';
import { serverSettingsSchema, type ServerSettings } from '../src/serverSettings';

/** Omits `firebase`, because the object that the console offers has more keys than the app reads. */
function listSettingNames(settings: object): string[] {
  return Object.keys(flattenObject(settings)).filter((name) => !name.startsWith('firebase.'));
}

/**
 * Validates the settings of the functions and the app, and returns the former. It rejects an unknown
 * name, because a misspelled optional setting would silently take its default.
 */
export function parseDeploymentConfig(config: unknown): ServerSettings {
  const settings = parseSettings(serverSettingsSchema, config);
  const issueMessages = difference(
    listSettingNames(config as object),
    listSettingNames({ ...settings, ...parseProductionConfig(config) }),
  ).map((name) => `${name}: is not a setting`);
  if (issueMessages.length > 0)
    throw new Error(`Invalid configuration. ${issueMessages.join('; ')}`);
  return settings;
}
