import { formatNumber } from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Quantity } from '@/components/ui/Quantity';
import type { Inventory } from '@/hooks/useResources';
import classes from './DistrictSummary.module.css';

export function DistrictSummary({ stations, gates, cameras }: Inventory): ReactNode {
  const figures = [
    { label: stations.length === 1 ? 'Station' : 'Stations', count: stations.length, path: 'stations' },
    ...(['online', 'alarm', 'offline'] as const).map((status) => ({
      label: statusBadges[status].label,
      count: stations.filter((station) => station.status === status).length,
      path: `stations?filter=${statusBadges[status].label}`,
    })),
    { label: gates.length === 1 ? 'Gate' : 'Gates', count: gates.length, path: 'gates' },
    { label: cameras.length === 1 ? 'Camera' : 'Cameras', count: cameras.length, path: 'cameras' },
  ];
  return (
    <section aria-label="Summary" className={classes.card}>
      {figures.map(({ label, count, path }) => (
        <Link key={label} to={path} className={classes.figure}>
          <Quantity value={formatNumber(count, 0)} size={31} />
          <span>{label}</span>
        </Link>
      ))}
    </section>
  );
}
