import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CommandError } from '../cli/CommandError';
import { CACHE_DIRECTORY } from '../cli/paths';
import { PROJECT_ID } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import { sendRequest } from '../server/sendRequest';
import type { ReportedIndex } from './findMissingIndexes';

const USAGE_DIRECTORY = path.join(CACHE_DIRECTORY, 'index-usage');
const PROJECT_PATH = `projects/${PROJECT_ID}`;

/** Saves the indexes that queries needed. The emulator enforces none, but reports them. */
export async function saveIndexUsage(reportName: string): Promise<void> {
  const url = `${endpoints.firestoreUrl}/emulator/v1/${PROJECT_PATH}:indexUsage?database=${PROJECT_PATH}/databases/(default)`;
  const response = await sendRequest('GET', url);
  await mkdir(USAGE_DIRECTORY, { recursive: true });
  await writeFile(path.join(USAGE_DIRECTORY, `${reportName}.json`), await response.text());
}

export function readIndexUsage(): ReportedIndex[] {
  const fileNames = existsSync(USAGE_DIRECTORY) ? readdirSync(USAGE_DIRECTORY) : [];
  const indexes = fileNames.flatMap((fileName) => {
    const json = readFileSync(path.join(USAGE_DIRECTORY, fileName), 'utf8');
    const { reports = [] } = JSON.parse(json) as { reports?: { index: ReportedIndex }[] };
    return reports.map(({ index }) => index);
  });
  if (indexes.length === 0) throw new CommandError('No query was recorded. Run npm test first.');
  return indexes;
}
