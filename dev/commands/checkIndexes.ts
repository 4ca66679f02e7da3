import { readFile } from 'node:fs/promises';
import { CommandError } from '../cli/CommandError';
import { runCommand } from '../cli/runCommand';
import { findMissingIndexes, type IndexConfig } from '../indexes/findMissingIndexes';
import { readIndexUsage } from '../indexes/indexUsage';

runCommand(async () => {
  const config = JSON.parse(await readFile('firestore.indexes.json', 'utf8')) as IndexConfig;
  const missingIndexes = findMissingIndexes(readIndexUsage(), config);
  if (missingIndexes.length > 0) {
    console.log(JSON.stringify(missingIndexes, null, 2));
    throw new CommandError(
      `firestore.indexes.json lacks these ${missingIndexes.length} indexes. Declare one with a single field under fieldOverrides.`,
    );
  }
  console.log('firestore.indexes.json has every index that the tests needed.');
});
