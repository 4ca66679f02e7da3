import { range } from 'es-toolkit';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CommandError } from '../cli/CommandError';
import { CACHE_DIRECTORY } from '../cli/paths';
import { PROJECT_ID, type Endpoints } from '../endpoints/endpoints';
import { getTestEndpoints } from '../endpoints/nodeEndpoints';
import { fetchJson } from '../server/sendRequest';
import type { ReportedIndex } from './findMissingIndexes';

const USAGE_DIRECTORY = path.join(CACHE_DIRECTORY, 'used-indexes');
const PROJECT_PATH = `projects/${PROJECT_ID}`;

async function fetchUsedIndexes({ firestoreUrl }: Endpoints): Promise<ReportedIndex[]> {
  const { reports = [] } = await fetchJson<{ reports?: { index: ReportedIndex }[] }>(
    `${firestoreUrl}/emulator/v1/${PROJECT_PATH}:indexUsage?database=${PROJECT_PATH}/databases/(default)`,
  );
  return reports.map(({ index }) => index);
}

/** Saves the indexes that queries needed on any stack. The emulator enforces none, but reports them. */
export async function saveIndexUsage(reportName: string, stackCount: number): Promise<void> {
  const indexes = await Promise.all(range(stackCount).map(getTestEndpoints).map(fetchUsedIndexes));
  await mkdir(USAGE_DIRECTORY, { recursive: true });
  await writeFile(path.join(USAGE_DIRECTORY, `${reportName}.json`), JSON.stringify(indexes.flat()));
}

export function readIndexUsage(): ReportedIndex[] {
  const fileNames = existsSync(USAGE_DIRECTORY) ? readdirSync(USAGE_DIRECTORY) : [];
  const indexes = fileNames.flatMap((fileName) => {
    const json = readFileSync(path.join(USAGE_DIRECTORY, fileName), 'utf8');
    return JSON.parse(json) as ReportedIndex[];
  });
  if (indexes.length === 0) throw new CommandError('No query was recorded. Run npm test first.');
  return indexes;
}
