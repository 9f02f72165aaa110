import { type CommandStatus, formatPercent, type Gate, type GateState } from '@headgate/domain';
import type { Tone } from '@headgate/theme';
import type { BadgeProps } from '@/components/ui/Badge';

const gateBadges: Record<GateState, BadgeProps> = {
  idle: { label: 'Idle', tone: 'success' },
  moving: { label: 'Moving', tone: 'primary' },
  fault: { label: 'Fault', tone: 'danger', variant: 'solid' },
};

export const commandStatusStyles: Record<CommandStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'primary' },
  done: { label: 'Done', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  timeout: { label: 'Timed out', tone: 'warning' },
};

export function getGateBadge({ state, reportedAt, travelError }: Gate): BadgeProps {
  if (reportedAt === null) return { label: 'No report', tone: 'neutral' };
  return travelError && state !== 'fault' ? { label: 'Off target', tone: 'danger' } : gateBadges[state];
}

export function describeGatePosition(gate: Gate): string {
  if (gate.openingPct === null) return 'No position reported yet';
  return `${formatPercent(gate.openingPct)} open · ${getGateBadge(gate).label.toLowerCase()}`;
}
