import { createBrowserRouter } from 'react-router';
import { CamerasPage } from '@/pages/CamerasPage';
import { CrashPage } from '@/pages/CrashPage';
import { DistrictsPage } from '@/pages/DistrictsPage';
import { GatesPage } from '@/pages/GatesPage';
import { NotFoundPage } from '@/pages/NotFoundPage';
import { OverviewPage } from '@/pages/OverviewPage';
import { StartPage } from '@/pages/StartPage';
import { StationPage } from '@/pages/StationPage';
import { StationsPage } from '@/pages/StationsPage';
import { UsersPage } from '@/pages/UsersPage';
import { SessionGuard } from './SessionGuard';

export const router = createBrowserRouter(
  [
    {
      Component: SessionGuard,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: StartPage },
        { path: 'districts', Component: DistrictsPage },
        { path: 'districts/:districtId', Component: OverviewPage },
        { path: 'districts/:districtId/stations', Component: StationsPage },
        { path: 'districts/:districtId/stations/:stationId', Component: StationPage },
        { path: 'districts/:districtId/gates', Component: GatesPage },
        { path: 'districts/:districtId/cameras', Component: CamerasPage },
        { path: 'users', Component: UsersPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
