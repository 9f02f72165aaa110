import { formatNumber, type Gate } from '@headgate/domain';
import { getGateBadge } from '@headgate/theme';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { GateDialog } from '@/components/gates/GateDialog';
import { GateMenu } from '@/components/gates/GateMenu';
import { EquipmentList } from '@/components/stations/EquipmentList';
import type { Column } from '@/components/table/tableModel';
import { CopyButton } from '@/components/ui/CopyButton';
import { GateIcon } from '@/components/ui/GateIcon';
import { Quantity } from '@/components/ui/Quantity';
import { useGates } from '@/hooks/useResources';
import { describeAge } from '@/utils/status';

const columns: Column<Gate>[] = [
  {
    title: 'Opening',
    width: '10%',
    getSortKey: ({ openingPct }) => openingPct,
    renderCell: ({ openingPct }) => <Quantity value={formatNumber(openingPct, 0)} unit="%" />,
  },
  {
    title: 'Last contact',
    width: '13%',
    getSortKey: ({ controllerSeenAt }) => controllerSeenAt,
    renderCell: ({ controllerSeenAt }) => describeAge(controllerSeenAt, 'Never'),
  },
  {
    title: 'Gate ID',
    width: '20.5rem',
    renderCell: ({ id }) => (
      <Group gap={2} wrap="nowrap">
        <Text ff="monospace" size="xs" pos="relative">
          {id}
        </Text>
        <CopyButton label="Gate ID" text={id} />
      </Group>
    ),
  },
];

export function GatesPage(): ReactNode {
  return (
    <EquipmentList
      noun="gate"
      icon={GateIcon}
      query={useGates()}
      columns={columns}
      emptyMessage="Add each gate that has a controller. Project leads can then move it from the map and plan its movements."
      getBadge={getGateBadge}
      renderDialog={(gate) => <GateDialog gate={gate} />}
      renderActions={(gate) => <GateMenu gate={gate} />}
    />
  );
}
