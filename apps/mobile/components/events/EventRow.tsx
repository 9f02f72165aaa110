import { type DistrictEvent, eventTypeLabels, formatTime, isEventOutstanding } from '@headgate/domain';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/navigation/types';
import { eventTypeStyles, outstandingBadge } from './eventStatus';

export const EventRow = memo(function EventRow({ event }: { event: DistrictEvent }): ReactNode {
  const navigation = useAppNavigation();
  const district = useDistrict();
  const { colors } = useTheme();
  return (
    <Card isListItem onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <Row gap={12} align="flex-start">
        <IconDisc {...eventTypeStyles[event.type]} />
        <Column fill gap={2}>
          <Row gap={2} justify="space-between" wrap>
            <Text variant="caption">
              {eventTypeLabels[event.type]} · {formatTime(event.at, district.timeZone)}
            </Text>
            {isEventOutstanding(event) ? (
              <Badge {...outstandingBadge} />
            ) : (
              <Row gap={3}>
                {event.acknowledgedAt !== null && <Check size={13} color={colors.textMuted} />}
                <Text variant="caption">{event.acknowledgedAt ? 'Acknowledged' : 'Not acknowledged'}</Text>
              </Row>
            )}
          </Row>
          <Text variant="label">{event.stationName ?? district.name}</Text>
          <Text color="textSecondary" numberOfLines={3}>
            {event.message}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});
