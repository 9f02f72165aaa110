import { formatNumber, isControllerSilent } from '@headgate/domain';
import { ActionIcon, Text } from '@mantine/core';
import { ChevronRight, CircleCheck, KeyRound, type LucideIcon, VideoOff, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GateIcon } from '@/components/ui/GateIcon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import type { Inventory } from '@/hooks/useResources';
import { getServerTimeMs } from '@/services/apiClient';
import { describeAge } from '@/utils/status';

const MAX_ROW_COUNT = 7;

interface DisconnectedDevice {
  id: string;
  stationId: string;
  name: string;
  icon: LucideIcon;
  reason: string;
}

function listDisconnectedDevices({ stations, gates, cameras }: Inventory): DisconnectedDevice[] {
  const describeContact = (instant: string | null): string => describeAge(instant, 'never').toLowerCase();
  const loggers = stations
    .filter(({ status }) => status === 'offline')
    .map(({ id, name, hasDeviceKey, lastReadingAt }) => ({
      id,
      name,
      stationId: id,
      icon: hasDeviceKey ? WifiOff : KeyRound,
      reason: hasDeviceKey ? `Last reading: ${describeContact(lastReadingAt)}` : 'No device key',
    }));
  const controllers = gates
    .filter((gate) => isControllerSilent(gate, getServerTimeMs()))
    .map((gate) => ({
      ...gate,
      icon: GateIcon,
      reason: `Last contact with the controller: ${describeContact(gate.controllerSeenAt)}`,
    }));
  const streams = cameras
    .filter(({ online }) => !online)
    .map((camera) => ({ ...camera, icon: VideoOff, reason: 'The stream does not answer' }));
  return [...controllers, ...loggers, ...streams];
}

export function ConnectionCard(inventory: Inventory): ReactNode {
  const devices = listDisconnectedDevices(inventory);
  if (devices.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="Everything is connected"
        message="The district is set up. A logger, gate controller or camera that goes silent is listed here."
      />
    );
  }
  return (
    <Card
      title="Field devices"
      accessory={<Badge label={`${formatNumber(devices.length, 0)} not connected`} tone="warning" />}
    >
      <div role="list">
        {devices.slice(0, MAX_ROW_COUNT).map(({ id, stationId, name, icon, reason }) => (
          <ListRow key={id} leading={<IconDisc icon={icon} tone="warning" />} title={name} subtitle={reason}>
            <ActionIcon component={Link} to={`stations/${stationId}`} aria-label={`Open ${name}`}>
              <ChevronRight size={18} />
            </ActionIcon>
          </ListRow>
        ))}
      </div>
      {devices.length > MAX_ROW_COUNT && (
        <Text size="sm" c="dimmed">
          {formatNumber(devices.length - MAX_ROW_COUNT, 0)} more under Stations, Gates and Cameras.
        </Text>
      )}
    </Card>
  );
}
