import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCleanup } from './runCommand';

/** Creates a directory that is removed when the command ends. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'clubroom-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
