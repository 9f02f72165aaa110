import {
  type Camera,
  capitalizeText,
  formatAge,
  type Gate,
  type GateState,
  type StationStatus,
} from '@headgate/domain';
import type { BadgeProps } from '@/components/ui/Badge';
import { getServerTimeMs } from '@/services/apiClient';

export const statusBadges: Record<StationStatus | GateState | 'unreported' | 'offTarget', BadgeProps> = {
  online: { label: 'Online', tone: 'success' },
  idle: { label: 'Idle', tone: 'success' },
  moving: { label: 'Moving', tone: 'primary' },
  offline: { label: 'Offline', tone: 'neutral' },
  unreported: { label: 'No report', tone: 'neutral' },
  offTarget: { label: 'Off target', tone: 'danger' },
  alarm: { label: 'Alarm', tone: 'danger', variant: 'solid' },
  fault: { label: 'Fault', tone: 'danger', variant: 'solid' },
};

export function getGateBadge(gate: Gate): BadgeProps {
  if (gate.reportedAt === null) return statusBadges.unreported;
  return statusBadges[gate.travelError && gate.state !== 'fault' ? 'offTarget' : gate.state];
}

export function getCameraBadge({ online }: Camera): BadgeProps {
  return statusBadges[online ? 'online' : 'offline'];
}

export function describeSteering({ ptz, hasOnvif }: Camera): string {
  if (!ptz) return 'Fixed view';
  return hasOnvif ? 'Pan, tilt and zoom' : 'Needs ONVIF settings';
}

/** Callers render again after every poll, which keeps the age current. */
export function describeAge(instant: string | null, missingText: string): string {
  return instant ? capitalizeText(formatAge(instant, getServerTimeMs())) : missingText;
}
