import {
  capitalizeText,
  type CommandIntent,
  describeCommand,
  type Gate,
  getCommandTargetPct,
  getPlanCommand,
  isAtTarget,
  type PlanDetail,
} from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { CommandSheet } from '@/components/gates/CommandSheet';
import type { ActivityItem } from '@/components/ui/ActivityList';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePermission } from '@/contexts/SessionContext';

/** Returns the command that would bring the gate in line with the plan, unless newer intent has replaced the plan. */
function findRecoveryCommand(plan: PlanDetail, gate: Gate): CommandIntent | null {
  const { lastCommand } = gate;
  if (gate.state === 'moving' && !gate.travelError) return null;
  const hasNewerCommand =
    lastCommand !== null && lastCommand.planId !== plan.id && lastCommand.sentAt >= plan.endAt;
  const isCloseOutstanding = plan.status === 'finished' && plan.endAction === 'close' && !hasNewerCommand;
  if (lastCommand?.status === 'pending' || (plan.status !== 'running' && !isCloseOutstanding)) return null;
  const command = getPlanCommand(plan, isCloseOutstanding ? 'end' : 'start');
  const isPositionKnown = lastCommand?.status !== 'timeout';
  return isPositionKnown && isAtTarget(gate.openingPct, getCommandTargetPct(command) ?? 0) ? null : command;
}

interface PlanDeviationNoticeProps {
  plan: PlanDetail;
  gate: Gate | undefined;
  /** The newest history entry in which the gate departed from the plan. */
  deviation: ActivityItem;
}

export function PlanDeviationNotice({ plan, gate, deviation }: PlanDeviationNoticeProps): ReactNode {
  const canOperate = usePermission('gate:operate');
  const [intent, setIntent] = useState<CommandIntent | null>(null);
  const recoveryCommand = canOperate && gate ? findRecoveryCommand(plan, gate) : null;
  return (
    <Notice tone={deviation.tone} message={`${deviation.title} (${deviation.caption})`}>
      {recoveryCommand && (
        <Button
          label={`${capitalizeText(describeCommand(recoveryCommand))} now`}
          variant="secondary"
          isCompact
          onPress={() => setIntent(recoveryCommand)}
        />
      )}
      {intent && gate && <CommandSheet gate={gate} intent={intent} onClose={() => setIntent(null)} />}
    </Notice>
  );
}
