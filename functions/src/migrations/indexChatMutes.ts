import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { queryCollection } from '../collections/queryByField';
import type { MigrationStep } from './runMigration';

/** Un-archiving queries `mutedUntil`, and a group's pushes query `muteChangedAt`. */
export const indexChatMutes: MigrationStep = {
  description: 'Index the muted and archived chats',
  createQuery: (firestore) => queryCollection(firestore, collections.chatPrefs),
  migrateDocument: (pref, batch) => {
    const mutedUntil: unknown = pref.get('mutedUntil');
    const isIndexed = mutedUntil
      ? pref.get('muteChangedAt') !== undefined
      : mutedUntil === null || pref.get('archived') !== true;
    if (isIndexed) return false;
    const now = FieldValue.serverTimestamp();
    batch.update(
      pref.ref,
      { ...(mutedUntil ? { muteChangedAt: now } : { mutedUntil: null }), updatedAt: now },
      { lastUpdateTime: pref.updateTime },
    );
    return true;
  },
};
