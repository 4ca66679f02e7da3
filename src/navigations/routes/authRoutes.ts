import { PasskeysScreen } from '../../screens/auth/PasskeysScreen/PasskeysScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const authRoutes = {
  Passkeys: { component: PasskeysScreen, pane: 'detail' },
} satisfies Partial<RouteDefinitions>;
