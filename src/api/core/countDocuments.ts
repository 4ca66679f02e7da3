import { getCountFromServer, limit, query, type Query } from 'firebase/firestore';
import { withTimeout } from './withTimeout';

export async function countDocuments(documents: Query, maxCount: number): Promise<number> {
  return (await withTimeout(getCountFromServer(query(documents, limit(maxCount))))).data().count;
}
