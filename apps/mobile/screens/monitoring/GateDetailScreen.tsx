import type { Gate } from '@headgate/domain';
import { useQueryClient } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { CommandHistory } from '@/components/gates/CommandHistory';
import { GateCard } from '@/components/gates/GateCard';
import { GateControls } from '@/components/gates/GateControls';
import { GateNameSheet } from '@/components/gates/GateNameSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Row } from '@/components/ui/Stack';
import { StackScreen } from '@/components/ui/StackScreen';
import { usePermission } from '@/contexts/SessionContext';
import { useGate } from '@/hooks/useGates';
import type { StackRouteProps } from '@/navigation/types';
import { deleteGate } from '@/services/gateApi';

const COMMAND_HISTORY_LENGTH = 20;

export function GateDetailScreen({ route, navigation }: StackRouteProps<'GateDetail'>): ReactNode {
  const { gateId } = route.params;
  const queryClient = useQueryClient();
  const canAdminister = usePermission('system:administer');
  const query = useGate(gateId);
  const [isRenaming, setIsRenaming] = useState(false);

  async function removeGate(gate: Gate): Promise<void> {
    await deleteGate(gate);
    navigation.goBack();
    await queryClient.invalidateQueries({ queryKey: [gate.districtId, 'gate'] });
  }

  return (
    <StackScreen
      title="Gate"
      actions={
        query.data && (
          <IconButton
            icon={CalendarClock}
            label="Plans"
            isLabelVisible
            onPress={() => navigation.navigate('Dispatch', { gateId })}
          />
        )
      }
    >
      <ScrollBody>
        <OfflineBar query={query} />
        <QueryView query={query} skeletonHeights={[300, 160]}>
          {(gate) =>
            gate ? (
              <>
                <Card key={gate.id}>
                  <GateCard gate={gate} />
                  <GateControls gate={gate} />
                </Card>
                {canAdminister && (
                  <Row>
                    <Button
                      label="Rename gate"
                      variant="secondary"
                      isCompact
                      flex={1}
                      onPress={() => setIsRenaming(true)}
                    />
                    <ConfirmButton
                      label="Delete gate"
                      isCompact
                      flex={1}
                      title={`Delete ${gate.name}?`}
                      message="The gate stays as it is and can no longer be operated from Headgate. Its past commands, plans and events are kept."
                      onConfirm={() => removeGate(gate)}
                    />
                  </Row>
                )}
                <CommandHistory gate={gate} limit={COMMAND_HISTORY_LENGTH} title="Recent commands" />
                {isRenaming && (
                  <GateNameSheet
                    stationId={gate.stationId}
                    gate={gate}
                    onClose={() => setIsRenaming(false)}
                  />
                )}
              </>
            ) : (
              <EmptyState
                icon={Archive}
                title="This gate was deleted"
                message="Its past commands, plans and events are kept."
              />
            )
          }
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
