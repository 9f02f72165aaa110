import { formatCount, formatShortTime } from '@headgate/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useGates } from '@/hooks/useGates';
import { useNow } from '@/hooks/useNow';
import { useDispatchSummary } from '@/hooks/usePlans';
import { useAppNavigation } from '@/navigation/types';

export function DispatchSummaryRow(): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useDistrict();
  const nowMs = useNow();
  const summary = useDispatchSummary().data;
  const pausedNames =
    useGates((gates) => gates.filter(({ schedulePaused }) => schedulePaused).map(({ name }) => name)).data ??
    [];
  const nextPlan = summary?.nextPlan;
  const fallbackText = summary ? 'Nothing is planned to start' : 'Gate schedule';

  return (
    <ListCard>
      <ListRow
        icon={CalendarClock}
        tone={pausedNames.length > 0 ? 'warning' : 'primary'}
        title={summary?.runningCount ? `Dispatch · ${summary.runningCount} running` : 'Dispatch plans'}
        subtitle={
          nextPlan
            ? `Next: ${nextPlan.gateName} to ${nextPlan.targetPct}% at ${formatShortTime(nextPlan.startAt, nowMs, timeZone)}`
            : fallbackText
        }
        onPress={() => navigation.navigate('Dispatch')}
      >
        {pausedNames.length > 0 && (
          <Text variant="captionStrong" tone="warning">
            Plans are paused on{' '}
            {pausedNames.length === 1 ? pausedNames[0] : formatCount(pausedNames.length, 'gate')}
          </Text>
        )}
      </ListRow>
    </ListCard>
  );
}
