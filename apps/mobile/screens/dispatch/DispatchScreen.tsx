import {
  addLocalDays,
  compareByName,
  planStatuses,
  type PlanStatus,
  toIsoString,
  toLocalDate,
} from '@headgate/domain';
import { spacing } from '@headgate/theme';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GateLanes } from '@/components/dispatch/GateLanes';
import { LaterPlans } from '@/components/dispatch/LaterPlans';
import { PausedNotice } from '@/components/dispatch/PausedNotice';
import { PlanList } from '@/components/dispatch/PlanList';
import { planBadges } from '@/components/dispatch/planStatus';
import {
  dayCountsByScale,
  getTimelinePeriod,
  proposeInterval,
  type TimelineScale,
} from '@/components/dispatch/timeline';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { GateIcon } from '@/components/ui/icons';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useDistrict, usePermission } from '@/contexts/SessionContext';
import { useGates } from '@/hooks/useGates';
import { useLoadError } from '@/hooks/useLoadError';
import { useNow } from '@/hooks/useNow';
import { useDispatchSummary, useLiveStatuses, usePlans } from '@/hooks/usePlans';
import type { StackRouteProps } from '@/navigation/types';

const scaleOptions = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

export function DispatchScreen({ route, navigation }: StackRouteProps<'Dispatch'>): ReactNode {
  const { timeZone } = useDistrict();
  const canManagePlans = usePermission('plan:manage');
  const [scale, setScale] = useState<TimelineScale>('day');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [gateId, setGateId] = useState(route.params?.gateId);
  const [statusFilter, setStatusFilter] = useState<PlanStatus | null>(null);
  const [isChoosingGate, setIsChoosingGate] = useState(false);

  const today = toLocalDate(useNow(), timeZone);
  const firstDate = selectedDate ?? today;
  const period = getTimelinePeriod(scale, firstDate, today, timeZone);
  const summary = useDispatchSummary().data;
  const gatesQuery = useGates((items) => [...items].sort(compareByName));
  const plansQuery = usePlans({ from: toIsoString(period.startMs), to: toIsoString(period.endMs) });
  const { plans: periodPlans, nowMs } = useLiveStatuses(plansQuery.data);
  const plansError = useLoadError(plansQuery);

  const allGates = gatesQuery.data ?? [];
  const gates = allGates.filter(({ id }) => !gateId || id === gateId);
  const plans = periodPlans.filter((plan) => !gateId || plan.gateId === gateId);
  const filterByStatus = (status: PlanStatus | null): typeof plans =>
    plans.filter((plan) => !status || plan.status === status);
  const statusOptions = [null, ...planStatuses].map((value) => ({
    value,
    label: value ? planBadges[value].label : 'All',
    count: filterByStatus(value).length,
  }));

  function openPlanForm(): void {
    const onlyGateId = gates.length === 1 ? gates[0]?.id : undefined;
    const morningMs = getTimelinePeriod('day', firstDate, today, timeZone).ticks[1]?.atMs ?? nowMs;
    const interval = proposeInterval(firstDate > today ? morningMs : nowMs, onlyGateId ? plans : [], nowMs);
    navigation.navigate('PlanForm', { mode: 'create', gateId: onlyGateId, interval });
  }

  function showWeekOf(startMs: number): void {
    setScale('week');
    setSelectedDate(toLocalDate(startMs, timeZone));
  }

  const header = (
    <Column gap={6} style={plans.length === 0 && styles.spaced}>
      <OfflineBar query={plansQuery} />
      {gates.map((gate) => gate.schedulePaused && <PausedNotice key={gate.id} gate={gate} />)}
      {plansQuery.data && <QueryView query={gatesQuery} skeletonHeights={[300]} sectionName="Gates" />}
      {allGates.length > 0 && (
        <Card style={styles.timeline}>
          <PeriodStepper
            title={period.title}
            unitName={scale}
            onStep={(direction) =>
              setSelectedDate(addLocalDays(firstDate, direction * dayCountsByScale[scale]))
            }
            onReset={firstDate === today ? undefined : () => setSelectedDate(null)}
          />
          {/* Lanes without their plans would show booked time as free. */}
          <Column style={!plansQuery.data && (plansError ? styles.hidden : styles.loading)}>
            <GateLanes gates={gates} plans={plans} period={period} nowMs={nowMs} />
          </Column>
          <Row justify="space-between">
            <Chip
              icon={GateIcon}
              hasMenu
              label={(gateId && gates[0]?.name) ?? 'All gates'}
              onPress={() => setIsChoosingGate(true)}
            />
            {canManagePlans && !plansError && period.endMs > nowMs && (
              <Text variant="caption" style={styles.hint}>
                Tap free time to plan
              </Text>
            )}
          </Row>
        </Card>
      )}
      {plans.length > 0 && (
        <ChipGroup
          isScrollable
          label="Status"
          options={statusOptions}
          value={statusFilter}
          onChange={setStatusFilter}
        />
      )}
    </Column>
  );
  const emptyContent = (
    <QueryView query={plansQuery} skeletonHeights={[34, 68, 68]}>
      {() =>
        gatesQuery.data?.length === 0 ? (
          <EmptyState
            icon={GateIcon}
            title="No gates yet"
            message="Plans need a gate. An administrator can add one on a station’s screen."
          />
        ) : (
          <EmptyState
            icon={CalendarClock}
            title={`${statusFilter && plans.length > 0 ? `Nothing ${statusFilter}` : 'No plans'} ${scale === 'day' ? 'on this day' : 'in this week'}`}
            message={
              canManagePlans
                ? 'A plan moves a gate by itself at the time you choose.'
                : 'Plans appear here when a project lead makes them.'
            }
          />
        )
      }
    </QueryView>
  );

  return (
    <StackScreen
      title="Dispatch"
      subtitle={summary && `${summary.runningCount} running · ${summary.plannedCount} planned`}
      actions={<SegmentedControl label="Period" options={scaleOptions} value={scale} onChange={setScale} />}
    >
      <PlanList
        plans={filterByStatus(statusFilter)}
        gates={gates}
        nowMs={nowMs}
        contextDate={scale === 'day' ? firstDate : undefined}
        header={header}
        emptyContent={emptyContent}
        footer={
          <LaterPlans
            gateId={gateId}
            startFrom={toIsoString(period.endMs)}
            nowMs={nowMs}
            onJump={showWeekOf}
          />
        }
      />
      {canManagePlans && allGates.length > 0 && <FloatingButton label="New plan" onPress={openPlanForm} />}
      {isChoosingGate && (
        <OptionSheet
          title="Show plans for"
          options={[
            { value: undefined, label: 'All gates' },
            ...allGates.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          selectedValues={[gateId]}
          onSelect={setGateId}
          onClose={() => setIsChoosingGate(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 0, paddingTop: 4, paddingBottom: 8 },
  hint: { flex: 1, minWidth: 64, textAlign: 'right' },
  spaced: { paddingBottom: spacing.gap },
  loading: { opacity: 0.35, pointerEvents: 'none' },
  hidden: { display: 'none' },
});
