import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY = 'node_modules/expo-notifications';

/** Returns the Kotlin, Java or Swift file `fileName` of expo-notifications. */
export function readNativeSource(fileName: string): string {
  return readdirSync(PACKAGE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.basename(filePath) === fileName)
    .map((filePath) => readFileSync(path.join(PACKAGE_DIRECTORY, filePath), 'utf8'))
    .join('');
}
