import { formatNumber, formatPercent, type Gate, metricDefinitions, type Station } from '@headgate/domain';
import { getGateBadge, statusBadges } from '@headgate/theme';
import { describeGatePosition } from '@/components/gates/gateStatus';
import { getLeadingMetric } from '@/components/stations/stationStatus';
import { groupBy } from '@/utils/collections';
import type { MapMarker, MapSite } from '@/webviews/map/protocol';

export const markerFilters = {
  All: () => true,
  Gates: ({ icon }) => icon === 'gate',
  Alarm: ({ tone }) => tone === 'danger',
} satisfies Record<string, (marker: MapMarker) => boolean>;
export type MarkerFilter = keyof typeof markerFilters;

const stationIcons = { online: 'waves', alarm: 'alert', offline: 'offline' } as const;

function toStationMarker(station: Station): MapMarker {
  const { id, name, status } = station;
  const { valueKey, unit } = metricDefinitions[getLeadingMetric(station)];
  const text = status === 'offline' ? 'Offline' : `${formatNumber(station[valueKey])} ${unit}`;
  const label = `Station ${name}, ${status}${status === 'offline' ? '' : `, ${text}`}`;
  return { id, icon: stationIcons[status], tone: statusBadges[status].tone, text, label };
}

function toGateMarker(gate: Gate): MapMarker {
  const { tone, label } = getGateBadge(gate);
  const parts = [gate.openingPct !== null && formatPercent(gate.openingPct), tone !== 'success' && label];
  return {
    id: gate.id,
    icon: 'gate',
    tone,
    text: parts.filter(Boolean).join(' · '),
    label: `${gate.name}, ${describeGatePosition(gate)}`,
  };
}

export function buildMapSites(stations: readonly Station[], gates: readonly Gate[]): MapSite[] {
  const gatesByStation = groupBy(gates, ({ stationId }) => stationId);
  return stations.map((station) => {
    const { id, name, lat, lng } = station;
    return {
      id,
      name,
      lat,
      lng,
      markers: [toStationMarker(station), ...(gatesByStation.get(id) ?? []).map(toGateMarker)],
    };
  });
}
