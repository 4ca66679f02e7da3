import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createToolingFirestore } from '../../dev/emulators/adminContext';
import { RULES_PROJECT_ID } from '../../dev/endpoints/endpoints';
import { functionsContext } from './admin';

const app = initializeApp({ projectId: RULES_PROJECT_ID }, 'triggerless');

afterAll(() => deleteApp(app));

/** Runs handlers on a project that no trigger listens to. */
export const triggerlessContext = { ...functionsContext, firestore: createToolingFirestore(app) };
