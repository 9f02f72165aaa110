import { formatDayTime } from '@headgate/domain';
import type { ReactNode } from 'react';
import { ActivityList } from '@/components/ui/ActivityList';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useRecentEvents } from '@/hooks/useEvents';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/types';
import { eventTypeStyles } from './eventStatus';

export function RecentEvents({ stationId }: { stationId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useDistrict();
  const nowMs = useNow();
  return (
    <>
      <SectionTitle>Recent events</SectionTitle>
      <QueryView query={useRecentEvents(stationId)} skeletonHeights={[140]} sectionName="Events">
        {(events) => (
          <Card>
            {events.length === 0 ? (
              <Text color="textMuted">Alarms and gate operations at this station will appear here.</Text>
            ) : (
              <ActivityList
                items={events.map(({ id, type, message, at, acknowledgedAt }) => ({
                  key: id,
                  title: message,
                  caption: `${formatDayTime(at, nowMs, timeZone)} · ${acknowledgedAt ? 'acknowledged' : 'not acknowledged'}`,
                  tone: eventTypeStyles[type].tone,
                  onPress: () => navigation.navigate('EventDetail', { eventId: id }),
                }))}
              />
            )}
          </Card>
        )}
      </QueryView>
    </>
  );
}
