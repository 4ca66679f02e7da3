import type { NotificationCatalog } from '../NotificationDefinition';
import { chatCatalog } from './chatCatalog';
import { commentCatalog } from './commentCatalog';
import { deletionCatalog } from './deletionCatalog';
import { eventCatalog } from './eventCatalog';
import { groupCatalog } from './groupCatalog';
import { postCatalog } from './postCatalog';
import { reportCatalog } from './reportCatalog';

/** The text and the delivery policy of every notification. */
export const notificationCatalog: NotificationCatalog = {
  ...chatCatalog,
  ...commentCatalog,
  ...deletionCatalog,
  ...eventCatalog,
  ...groupCatalog,
  ...postCatalog,
  ...reportCatalog,
};
