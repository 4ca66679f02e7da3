import type { DirectoryEntry } from '@clubroom/domain';

/** What the app shows for a member id, also for one that the directory does not hold. */
export interface MemberSummary extends Omit<
  DirectoryEntry,
  'status' | 'joinedAt' | 'normalizedName'
> {
  status: DirectoryEntry['status'] | 'deleted' | 'loading';
  joinedAt: number | null;
}
