export { adminAuth, adminFirestore, functionsContext } from '../../dev/emulators/adminContext';
export {
  disableTriggers,
  enableTriggers,
  runWithoutTriggers,
} from '../../dev/emulators/runWithoutTriggers';
export { endpoints } from '../../dev/endpoints/nodeEndpoints';
export { measureUsage, startUsageMeter, TOOLING_CALLER } from '../../dev/firestoreProxy/usageMeter';
export { createTestGroup } from '../../dev/seed/testGroups';
export { createTestMember, createTestMembers, type TestMember } from '../../dev/seed/testMembers';
export { writeDocuments } from '../../dev/seed/writeDocuments';
