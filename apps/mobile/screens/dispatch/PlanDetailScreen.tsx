import { formatNumber, getStationMetrics, metricDefinitions } from '@headgate/domain';
import { type ReactNode, useMemo } from 'react';
import { PausedNotice } from '@/components/dispatch/PausedNotice';
import { PlanActions } from '@/components/dispatch/PlanActions';
import { PlanDeviationNotice } from '@/components/dispatch/PlanDeviationNotice';
import { buildPlanActivity } from '@/components/dispatch/planHistory';
import { PlanProgressCard } from '@/components/dispatch/PlanProgressCard';
import { planBadges } from '@/components/dispatch/planStatus';
import { ActivityList } from '@/components/ui/ActivityList';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FactTiles } from '@/components/ui/FactTiles';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useDistrict, usePermission } from '@/contexts/SessionContext';
import { useGate } from '@/hooks/useGates';
import { useLiveStatuses, usePlan } from '@/hooks/usePlans';
import { useStation } from '@/hooks/useStations';
import type { StackRouteProps } from '@/navigation/types';

export function PlanDetailScreen({ route }: StackRouteProps<'PlanDetail'>): ReactNode {
  const { timeZone } = useDistrict();
  const canManagePlans = usePermission('plan:manage');
  const query = usePlan(route.params.planId);
  const { plans, nowMs } = useLiveStatuses(useMemo(() => query.data && [query.data], [query.data]));
  const [livePlan] = plans;
  const gate = useGate(livePlan?.gateId).data ?? undefined;
  const station = useStation(gate?.stationId).data;
  const { label, unit, valueKey } = metricDefinitions[getStationMetrics(station?.kind ?? 'flow')[0]];

  return (
    <StackScreen
      title={livePlan?.gateName ?? 'Dispatch plan'}
      subtitle={livePlan && 'Dispatch plan'}
      actions={livePlan && <Badge {...planBadges[livePlan.status]} />}
      footer={canManagePlans && livePlan && gate && <PlanActions plan={livePlan} nowMs={nowMs} />}
    >
      <ScrollBody>
        <OfflineBar query={query} />
        <QueryView query={{ data: livePlan, error: query.error }} skeletonHeights={[140, 62, 240]}>
          {(plan) => {
            const activity = buildPlanActivity(plan, gate?.schedulePaused ?? false, nowMs, timeZone);
            const deviation = activity.find(({ tone }) => tone === 'danger' || tone === 'warning');
            return (
              <>
                <PlanProgressCard plan={plan} gate={gate} nowMs={nowMs} />
                {deviation && <PlanDeviationNotice plan={plan} gate={gate} deviation={deviation} />}
                {gate?.schedulePaused && <PausedNotice gate={gate} />}
                <FactTiles
                  facts={{
                    'Issued by': plan.issuedByName,
                    'At the end': plan.endAction === 'close' ? 'Closes' : 'Stays as it is',
                    [`${label} now`]:
                      station?.status === 'offline'
                        ? 'Offline'
                        : `${formatNumber(station?.[valueKey] ?? null)} ${unit}`,
                  }}
                />
                {plan.note !== null && (
                  <Card>
                    <Text variant="label">Note</Text>
                    <Text color="textSecondary" selectable>
                      {plan.note}
                    </Text>
                  </Card>
                )}
                <Card>
                  <Text variant="label">History</Text>
                  <ActivityList items={activity} />
                </Card>
              </>
            );
          }}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
