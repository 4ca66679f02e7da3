import { requireAdminRole } from '../../components/admin/requireAdminRole';
import { DataDeletionScreen } from '../../screens/deletion/DataDeletionScreen/DataDeletionScreen';
import { DeletionRequestsScreen } from '../../screens/deletion/DeletionRequestsScreen/DeletionRequestsScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const deletionRoutes = {
  DataDeletion: { component: DataDeletionScreen, pane: 'detail' },
  DeletionRequests: { component: requireAdminRole(DeletionRequestsScreen), pane: 'detail' },
} satisfies Partial<RouteDefinitions>;
