import {
  capitalizeText,
  describeCommand,
  formatDayTime,
  type Gate,
  type GateCommand,
} from '@headgate/domain';
import type { ReactNode } from 'react';
import { type ActivityItem, ActivityList } from '@/components/ui/ActivityList';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useRecentCommands } from '@/hooks/useGates';
import { useNow } from '@/hooks/useNow';
import { commandStatusStyles } from './gateStatus';

export function CommandHistory({
  gate,
  limit,
  title,
}: {
  gate: Gate;
  limit: number;
  title: string;
}): ReactNode {
  const { timeZone } = useDistrict();
  const nowMs = useNow();

  function toItem(command: GateCommand): ActivityItem {
    const { label, tone } = commandStatusStyles[command.status];
    return {
      key: command.id,
      tone,
      title: `${capitalizeText(describeCommand(command))} · ${label.toLowerCase()}${command.error ? `: ${command.error}` : ''}`,
      caption: `${formatDayTime(command.sentAt, nowMs, timeZone)} · ${command.planId ? 'plan by ' : ''}${command.userName}`,
    };
  }

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <QueryView query={useRecentCommands(gate, limit)} skeletonHeights={[120]} sectionName="Commands">
        {(commands) => (
          <Card>
            {commands.length > 0 ? (
              <ActivityList items={commands.map(toItem)} />
            ) : (
              <Text color="textMuted">No command has been sent to this gate.</Text>
            )}
          </Card>
        )}
      </QueryView>
    </>
  );
}
