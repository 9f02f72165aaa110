import type { DispatchPlan, Gate } from '@headgate/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/types';
import { groupBy } from '@/utils/collections';
import { PlanLane } from './PlanLane';
import { TimeAxis } from './TimeAxis';
import { proposeInterval, type TimelinePeriod } from './timeline';

const LANE_HEIGHT = 56;
const MAX_WINDOW_FRACTION = 0.42;

interface GateLanesProps {
  gates: readonly Gate[];
  plans: readonly DispatchPlan[];
  period: TimelinePeriod;
  nowMs: number;
}

export function GateLanes({ gates, plans, period, nowMs }: GateLanesProps): ReactNode {
  const navigation = useAppNavigation();
  const canManagePlans = usePermission('plan:manage');
  const plansByGate = groupBy(plans, ({ gateId }) => gateId);
  // The half lane shows that the list scrolls.
  const maxLaneCount = Math.floor((useWindowDimensions().height * MAX_WINDOW_FRACTION) / LANE_HEIGHT) + 0.6;

  function renderLane({ id: gateId, name, schedulePaused }: Gate): ReactNode {
    const gatePlans = plansByGate.get(gateId) ?? [];
    const startPlan = (atMs: number): void =>
      navigation.navigate('PlanForm', {
        mode: 'create',
        gateId,
        interval: proposeInterval(atMs, gatePlans, nowMs),
      });
    return (
      <>
        <Row gap={6}>
          <Text variant="captionStrong" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
          {schedulePaused && (
            <Text variant="badge" tone="warning" maxFontSizeMultiplier={1.3} style={styles.pausedLabel}>
              Paused
            </Text>
          )}
        </Row>
        <PlanLane
          gateName={name}
          plans={gatePlans}
          period={period}
          nowMs={nowMs}
          onFreeTimePress={canManagePlans && period.endMs > nowMs ? startPlan : undefined}
        />
      </>
    );
  }

  return (
    <TimeAxis period={period} nowMs={nowMs}>
      <View style={{ height: Math.min(gates.length, maxLaneCount) * LANE_HEIGHT }}>
        <FlashList
          data={gates}
          keyExtractor={({ id }) => id}
          nestedScrollEnabled
          scrollEnabled={gates.length > maxLaneCount}
          showsVerticalScrollIndicator={false}
          renderItem={({ item }) => <View style={styles.lane}>{renderLane(item)}</View>}
        />
      </View>
    </TimeAxis>
  );
}

const styles = StyleSheet.create({ lane: { height: LANE_HEIGHT, gap: 4 }, pausedLabel: { flexShrink: 0 } });
