import { Building2, House, type LucideIcon, Users, Video, Waves } from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { GateIcon } from '@/components/ui/GateIcon';
import classes from './layout.module.css';

function renderLink(label: string, Icon: LucideIcon, path: string, hasChildPages = false): ReactNode {
  return (
    <NavLink to={path} end={!hasChildPages} className={classes.link}>
      <Icon size={20} />
      {label}
    </NavLink>
  );
}

export function NavigationLinks({ districtId }: { districtId: string | undefined }): ReactNode {
  const districtPath = districtId && `/districts/${districtId}`;
  return (
    <nav aria-label="Main" className={classes.navigation}>
      {renderLink('Overview', House, districtPath ?? '/')}
      {districtPath && (
        <>
          {renderLink('Stations', Waves, `${districtPath}/stations`, true)}
          {renderLink('Gates', GateIcon, `${districtPath}/gates`)}
          {renderLink('Cameras', Video, `${districtPath}/cameras`)}
        </>
      )}
      <span className={classes.sectionTitle}>All districts</span>
      {renderLink('Users', Users, '/users')}
      {renderLink('Districts', Building2, '/districts')}
    </nav>
  );
}
