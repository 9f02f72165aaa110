import type { Station } from '@headgate/domain';
import { Group, Text } from '@mantine/core';
import { KeyRound, Terminal } from 'lucide-react';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DialogButton } from '@/components/ui/DialogButton';
import { IssueKeyDialog } from './IssueKeyDialog';
import { LoggerDialog } from './LoggerDialog';

export function DeviceKeyCard({ station }: { station: Station }): ReactNode {
  const { hasDeviceKey } = station;
  return (
    <Card
      title="Device key"
      accessory={
        hasDeviceKey ? <Badge label="Active" tone="success" /> : <Badge label="No key" tone="warning" />
      }
    >
      <Text size="sm" c="dimmed">
        The station’s logger and gate controllers connect with this key.{' '}
        {hasDeviceKey
          ? 'It cannot be shown again, so replace it if it is lost or leaked.'
          : 'Create it to bring the station online.'}
      </Text>
      <Group gap="xs">
        <DialogButton
          label={hasDeviceKey ? 'Replace key' : 'Create key'}
          icon={KeyRound}
          variant={hasDeviceKey ? 'secondary' : 'primary'}
          dialog={<IssueKeyDialog station={station} />}
        />
        {hasDeviceKey && (
          <DialogButton
            label="Connect a logger"
            icon={Terminal}
            variant="secondary"
            dialog={<LoggerDialog station={station} />}
          />
        )}
      </Group>
    </Card>
  );
}
