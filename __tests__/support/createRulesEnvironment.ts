import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { endpoints } from '../../dev/endpoints/nodeEndpoints';

// The SDK logs every denied write, which tests provoke on purpose.
setLogLevel('silent');

/** Loads the rules into `projectId`. The caller must call `cleanup`. */
export function createRulesEnvironment(projectId: string) {
  const { host, ports } = endpoints;
  return initializeTestEnvironment({
    projectId,
    firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
}
