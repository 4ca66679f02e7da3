import { requireAdminRole } from '../../components/admin/requireAdminRole';
import { AdministrationScreen } from '../../screens/admin/AdministrationScreen/AdministrationScreen';
import { OrganizationAuditLogScreen } from '../../screens/admin/OrganizationAuditLogScreen/OrganizationAuditLogScreen';
import { ReportContentScreen } from '../../screens/admin/ReportContentScreen/ReportContentScreen';
import { ReportsScreen } from '../../screens/admin/ReportsScreen/ReportsScreen';
import { RosterScreen } from '../../screens/admin/RosterScreen/RosterScreen';
import { RosterEntryScreen } from '../../screens/admin/RosterEntryScreen/RosterEntryScreen';
import { RosterEntryFormScreen } from '../../screens/admin/RosterEntryFormScreen/RosterEntryFormScreen';
import { RosterImportScreen } from '../../screens/admin/RosterImportScreen/RosterImportScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const adminRoutes = {
  Administration: { component: requireAdminRole(AdministrationScreen), pane: 'detail' },
  Roster: { component: requireAdminRole(RosterScreen), pane: 'detail' },
  RosterEntry: { component: requireAdminRole(RosterEntryScreen), pane: 'detail' },
  RosterEntryForm: {
    component: requireAdminRole(RosterEntryFormScreen),
    pane: 'detail',
    isTabBarHidden: true,
  },
  RosterImport: {
    component: requireAdminRole(RosterImportScreen),
    pane: 'detail',
    isTabBarHidden: true,
  },
  OrganizationAuditLog: { component: requireAdminRole(OrganizationAuditLogScreen), pane: 'detail' },
  Reports: { component: requireAdminRole(ReportsScreen), pane: 'detail' },
  ReportContent: { component: ReportContentScreen, pane: 'detail', isTabBarHidden: true },
} satisfies Partial<RouteDefinitions>;
