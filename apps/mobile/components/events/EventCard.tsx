import { type DistrictEvent, formatAge, formatDayTime, isEventOutstanding } from '@headgate/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { eventTypeStyles } from './eventStatus';

/** What happened, where and when, and who acknowledged it. */
export function EventCard({ event }: { event: DistrictEvent }): ReactNode {
  const { name, timeZone } = useDistrict();
  const nowMs = useNow();
  return (
    <Card tone={isEventOutstanding(event) ? 'danger' : undefined} style={styles.card}>
      <Row gap={12}>
        <IconDisc {...eventTypeStyles[event.type]} size={46} />
        <Column fill gap={2}>
          <Text variant="headline">{event.stationName ?? name}</Text>
          <Text variant="caption">
            {formatDayTime(event.at, nowMs, timeZone)} · {formatAge(event.at, nowMs)}
          </Text>
        </Column>
      </Row>
      <Text variant="heading" selectable>
        {event.message.replace(/(\d) (?=m\b)/g, '$1\u00A0')}
      </Text>
      {event.acknowledgedAt !== null && (
        <Notice
          tone="success"
          icon={CircleCheck}
          message={`Acknowledged by ${event.acknowledgedByName} · ${formatDayTime(event.acknowledgedAt, nowMs, timeZone)}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14, padding: 16 } });
