import { type EventType, eventTypeLabels, eventTypes } from '@headgate/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useNotificationSettings, useSaveToggle } from '@/hooks/useNotificationSettings';
import { hasRelayStore } from '@/services/pushState';
import { useStore } from '@/utils/store';
import { eventTypeStyles } from './eventStatus';
import { PermissionBanner } from './PermissionBanner';

function TypeToggle({ type, isOn }: { type: EventType; isOn: boolean }): ReactNode {
  const mutation = useSaveToggle(type);
  return (
    <>
      <ToggleRow
        icon={eventTypeStyles[type].icon}
        title={eventTypeLabels[type]}
        isOn={mutation.isPending ? mutation.variables : isOn}
        onChange={(newValue) => mutation.mutate(newValue)}
      />
      {mutation.isError && mutation.variables !== isOn && (
        <View style={styles.error}>
          <Field error={`Not saved. ${mutation.error.message}`} />
        </View>
      )}
    </>
  );
}

export function NotificationSettings(): ReactNode {
  const hasRelay = useStore(hasRelayStore);
  return (
    <>
      <SectionTitle>Notify me about</SectionTitle>
      <PermissionBanner />
      <QueryView query={useNotificationSettings()} skeletonHeights={[306]} sectionName="Settings">
        {(settings) => (
          <ListCard>
            {eventTypes.map((type) => (
              <TypeToggle key={type} type={type} isOn={settings[type]} />
            ))}
          </ListCard>
        )}
      </QueryView>
      {!hasRelay && (
        <Text variant="caption" style={styles.note}>
          Notifications arrive at once while the app is open; otherwise only when the phone checks, 15 minutes
          or more apart.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: 10 },
  note: { paddingHorizontal: 6, paddingBottom: 6 },
});
