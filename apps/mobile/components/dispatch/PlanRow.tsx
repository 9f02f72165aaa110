import { DAY_MS, type DispatchPlan, formatDuration, getPlanInterval } from '@headgate/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Quantity } from '@/components/ui/Quantity';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/types';
import { getDeviationBadge, planBadges } from './planStatus';
import { formatInterval } from './planText';

interface PlanRowProps {
  plan: DispatchPlan;
  nowMs: number;
  /** The day that the list shows; times on it need no date. */
  contextDate?: string | undefined;
  hasGateName?: boolean;
}

export function PlanRow({ plan, nowMs, contextDate, hasGateName }: PlanRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useDistrict();
  const interval = getPlanInterval(plan);
  const deviation = getDeviationBadge(plan);
  const details = [
    hasGateName && plan.gateName,
    plan.status === 'planned' &&
      interval.startMs - nowMs < DAY_MS &&
      `Starts in ${formatDuration(interval.startMs - nowMs)}`,
    plan.endAction === 'close' && plan.endOutcome === null && plan.status !== 'cancelled' && 'Then closes',
    plan.issuedByName,
  ];
  return (
    <Card
      tone={deviation?.tone}
      isListItem
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    >
      <Row>
        <View style={styles.target}>
          <Quantity
            variant="title"
            value={String(plan.targetPct)}
            unit="%"
            color={plan.status === 'cancelled' ? 'textMuted' : 'text'}
          />
        </View>
        <Column fill gap={2}>
          <Text variant="label">{formatInterval(interval, nowMs, timeZone, contextDate)}</Text>
          <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
          {deviation && (
            <Text variant="control" tone={deviation.tone}>
              {deviation.label}
            </Text>
          )}
        </Column>
        <Badge {...planBadges[plan.status]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ target: { minWidth: 52 } });
