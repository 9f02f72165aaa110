import { type EventType, formatDayTime } from '@headgate/domain';
import type { Tone } from '@headgate/theme';
import type { ReactNode } from 'react';
import { ActivityList } from '@/components/ui/ActivityList';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useRecentEvents } from '@/hooks/useEvents';
import { useNow } from '@/hooks/useNow';

const eventTones: Record<EventType, Tone> = {
  threshold: 'danger',
  offline: 'neutral',
  gateFault: 'danger',
  gateOperated: 'primary',
  videoOffline: 'warning',
};

export function RecentEvents({ stationId }: { stationId: string }): ReactNode {
  const { timeZone } = useDistrict();
  const nowMs = useNow();
  return (
    <>
      <SectionTitle>Recent events</SectionTitle>
      <QueryView query={useRecentEvents(stationId)} skeletonHeights={[140]}>
        {(events) => (
          <Card>
            {events.length === 0 ? (
              <Text color="textMuted">Alarms and gate operations at this station will appear here.</Text>
            ) : (
              <ActivityList
                items={events.map(({ id, type, message, at }) => ({
                  key: id,
                  title: message,
                  caption: formatDayTime(at, nowMs, timeZone),
                  tone: eventTones[type],
                }))}
              />
            )}
          </Card>
        )}
      </QueryView>
    </>
  );
}
