import { authRoutes } from './auth/routes';
import { deviceRoutes } from './devices/routes';
import { financeRoutes } from './finances/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { issueRoutes } from './issues/routes';
import { liveUpdateRoutes } from './live-updates/routes';
import { noticeRoutes } from './notices/routes';
import { privacyRoutes } from './privacy/routes';
import { propertyRoutes } from './properties/routes';
import { sosRoutes } from './sos/routes';

/** Every route of the API. The Express app and openapi.json are both built from this list. */
export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...propertyRoutes,
  ...financeRoutes,
  ...issueRoutes,
  ...noticeRoutes,
  ...liveUpdateRoutes,
  ...deviceRoutes,
  ...privacyRoutes,
  ...sosRoutes,
];
