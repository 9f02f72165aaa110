import { type CommandStatus, formatPercent, type Gate } from '@headgate/domain';
import { getGateBadge, type Tone } from '@headgate/theme';

export const commandStatusStyles: Record<CommandStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'primary' },
  done: { label: 'Done', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  timeout: { label: 'Timed out', tone: 'warning' },
};

export function describeGatePosition(gate: Gate): string {
  if (gate.openingPct === null) return 'No position reported yet';
  return `${formatPercent(gate.openingPct)} open · ${getGateBadge(gate).label.toLowerCase()}`;
}
