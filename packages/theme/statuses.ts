import {
  type Gate,
  type GateState,
  getExcess,
  type Metric,
  type Station,
  type StationStatus,
} from '@headgate/domain';
import type { Tone } from './tokens';

export interface StatusBadge {
  label: string;
  tone: Tone;
  /** A solid fill is reserved for alarms and faults. */
  variant?: 'solid';
}

export const statusBadges: Record<StationStatus | GateState | 'unreported' | 'offTarget', StatusBadge> = {
  online: { label: 'Online', tone: 'success' },
  idle: { label: 'Idle', tone: 'success' },
  moving: { label: 'Moving', tone: 'primary' },
  offline: { label: 'Offline', tone: 'neutral' },
  unreported: { label: 'No report', tone: 'neutral' },
  offTarget: { label: 'Off target', tone: 'danger' },
  alarm: { label: 'Alarm', tone: 'danger', variant: 'solid' },
  fault: { label: 'Fault', tone: 'danger', variant: 'solid' },
};

export function getGateBadge({ state, reportedAt, travelError }: Gate): StatusBadge {
  if (reportedAt === null) return statusBadges.unreported;
  return statusBadges[travelError && state !== 'fault' ? 'offTarget' : state];
}

export function getMetricTone(station: Station, metric: Metric): Tone | undefined {
  if (station.status === 'offline') return 'neutral';
  return getExcess(station, metric) === null ? undefined : 'danger';
}
