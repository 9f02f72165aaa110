import { formatAge, formatNumber, type Gate, getStationMetrics } from '@headgate/domain';
import { getGateBadge } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GateScheduleNotice } from '@/components/dispatch/GateSchedule';
import { MetricValue } from '@/components/stations/MetricValue';
import { CardHeader } from '@/components/ui/CardHeader';
import { Notice } from '@/components/ui/Notice';
import { Quantity } from '@/components/ui/Quantity';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { StationCameraButton } from '@/components/video/StationCameraButton';
import { usePendingCommandPolling } from '@/hooks/useGates';
import { useNow } from '@/hooks/useNow';
import { useStation } from '@/hooks/useStations';
import { useAppNavigation } from '@/navigation/types';
import { CommandNotice } from './CommandNotice';
import { GateDrawing } from './GateDrawing';

/** A gate's reported state and schedule, on the map and on Gate detail. */
export function GateCard({ gate }: { gate: Gate }): ReactNode {
  const navigation = useAppNavigation();
  const station = useStation(gate.stationId).data;
  const nowMs = useNow();
  usePendingCommandPolling(gate);
  const reportText = gate.reportedAt
    ? `reported ${formatAge(gate.reportedAt, nowMs)}`
    : 'no position reported yet';

  return (
    <>
      <CardHeader
        title={gate.name}
        subtitle={[station?.name, reportText].filter(Boolean).join(' · ')}
        badge={getGateBadge(gate)}
        action={<StationCameraButton stationId={gate.stationId} />}
        onPress={() => navigation.navigate('StationDetail', { stationId: gate.stationId }, { pop: true })}
      />
      <Row gap={14}>
        <GateDrawing openingPct={gate.openingPct} />
        <Row fill wrap gap={6} align="flex-end" justify="space-between">
          <View>
            <Quantity variant="display" value={formatNumber(gate.openingPct, 0)} unit="%" />
            <Text variant="caption">Opening</Text>
          </View>
          {station &&
            getStationMetrics(station.kind).map((metric) => (
              <MetricValue key={metric} station={station} metric={metric} hasLabel />
            ))}
        </Row>
      </Row>
      {gate.faultMessage !== null && <Notice tone="danger" message={`Fault: ${gate.faultMessage}`} />}
      {gate.travelError !== null && <Notice tone="danger" message={gate.travelError} />}
      <CommandNotice gate={gate} />
      <GateScheduleNotice gate={gate} />
    </>
  );
}
