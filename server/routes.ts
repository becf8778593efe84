import { registerAuthRoutes } from './auth/routes';
import { registerBookingPageRoutes } from './booking/page/routes';
import { registerBookingRoutes } from './booking/routes';
import { registerCardRoutes } from './cards/routes';
import type { ServerContext } from './context';
import { registerExportRoutes } from './exports/routes';
import { registerHealthRoute } from './http/health';
import type { Server } from './http/server';
import { registerImportRoutes } from './imports/routes';
import { registerInsightsRoutes } from './insights/routes';
import { registerMemberRoutes } from './members/routes';
import { registerScheduleRoutes } from './schedule/routes';
import { registerStudioRoutes } from './studios/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerTeamRoutes } from './team/routes';

type RegisterRoutes = (server: Server, context: ServerContext) => void | Promise<void>;

const FEATURES: RegisterRoutes[] = [
  registerAuthRoutes,
  registerBookingPageRoutes,
  registerBookingRoutes,
  registerCardRoutes,
  registerExportRoutes,
  registerHealthRoute,
  registerImportRoutes,
  registerInsightsRoutes,
  registerMemberRoutes,
  registerScheduleRoutes,
  registerStudioRoutes,
  registerSyncRoutes,
  registerTeamRoutes,
];

/** Each feature gets its own plugin scope, so its parsers and error handlers affect no other. */
export async function registerRoutes(server: Server, context: ServerContext): Promise<void> {
  for (const registerFeature of FEATURES) {
    await server.register(async (scope: Server) => registerFeature(scope, context));
  }
}
