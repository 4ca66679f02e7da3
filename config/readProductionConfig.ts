import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.dirname(__dirname);

/** Returns the unvalidated content of config/production.json, or of the file in `CLUBROOM_CONFIG`. */
export function readProductionConfig(): unknown {
  const configPath = path.resolve(
    ROOT_DIRECTORY,
    process.env.CLUBROOM_CONFIG ?? 'config/production.json',
  );
  if (!existsSync(configPath)) {
    throw new Error(
      `${configPath} does not exist. Copy config/production.sample.json and edit it.`,
    );
  }
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(configPath)));
  } catch (error) {
    throw new Error(`${configPath} is not valid JSON. ${String(error)}`, { cause: error });
  }
}
