import {
  capitalizeText,
  type CommandIntent,
  describeCommand,
  formatAge,
  type Gate,
  isControllerSilent,
} from '@headgate/domain';
import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { describeScheduleImpact } from '@/components/dispatch/planText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useDistrict } from '@/contexts/SessionContext';
import { useLiveStatuses, useUpcomingPlans } from '@/hooks/usePlans';
import { useSendCommand } from '@/hooks/useSendCommand';
import { describeGatePosition } from './gateStatus';
import { OpeningInput, parseOpening } from './OpeningInput';

interface CommandSheetProps {
  gate: Gate;
  /** For `set`, `targetPct` is the initial value and defaults to the reported opening. */
  intent: CommandIntent;
  onClose: () => void;
}

/** The confirmation that precedes every manual command. */
export function CommandSheet({ gate, intent: { action, targetPct }, onClose }: CommandSheetProps): ReactNode {
  const queryClient = useQueryClient();
  const { id: districtId, timeZone } = useDistrict();
  const plansQuery = useUpcomingPlans(gate.id);
  const { plans, nowMs } = useLiveStatuses(plansQuery.data?.items);
  const { mutate, isPending, error } = useSendCommand(gate);
  const [openingText, setOpeningText] = useState(String(targetPct ?? Math.round(gate.openingPct ?? 0)));
  // A schedule must not undo an emergency action.
  const [shouldPause, setShouldPause] = useState(action === 'close' || action === 'stop');

  // The lead decides on the gate's current state and schedule, not on cached ones.
  useEffect(() => {
    for (const topic of ['gate', 'dispatchPlan'])
      void queryClient.invalidateQueries({ queryKey: [districtId, topic] });
  }, [queryClient, districtId]);
  const isRefreshingGate = useIsFetching({ queryKey: [districtId, 'gate'] }) > 0;

  const command = { action, targetPct: action === 'set' ? parseOpening(openingText) : undefined };
  const isValid = action !== 'set' || command.targetPct !== undefined;
  const hasOtherPendingCommand = gate.lastCommand?.status === 'pending' && !isPending;
  const scheduleImpact = plansQuery.data
    ? describeScheduleImpact(command, gate, plans, nowMs, timeZone)
    : {
        message: 'The plans of this gate are not loaded. One of them may move it again.',
        canPause: !gate.schedulePaused,
      };
  const canPause = scheduleImpact?.canPause ?? false;

  return (
    <ConfirmSheet
      title={isValid ? `${capitalizeText(describeCommand(command, gate.name))}?` : `Set ${gate.name}`}
      subtitle={`${gate.reportedAt ? 'Now ' : ''}${describeGatePosition(gate)}${gate.reportedAt ? ` · reported ${formatAge(gate.reportedAt, nowMs)}` : ''}`}
      confirmLabel={
        action === 'set' && isValid
          ? capitalizeText(describeCommand(command))
          : `${capitalizeText(action)} gate`
      }
      isDestructive={action === 'stop'}
      isDisabled={!isValid || hasOtherPendingCommand}
      isLoading={isPending}
      error={error}
      unknownOutcomeText="Nothing is queued. If the command did get through, the gate’s card will show it."
      onClose={onClose}
      onConfirm={() => mutate({ ...command, pauseSchedule: canPause && shouldPause }, { onSuccess: onClose })}
    >
      {action === 'set' && <OpeningInput label="Opening" text={openingText} onChange={setOpeningText} />}
      {hasOtherPendingCommand && (
        <Notice tone="primary" isLoading message="A command for this gate is still pending." />
      )}
      {!isRefreshingGate && isControllerSilent(gate, nowMs) && (
        <Notice
          tone="warning"
          message={`The gate’s controller ${gate.controllerSeenAt ? `was last heard from ${formatAge(gate.controllerSeenAt, nowMs)}` : 'has never connected'}. The command may not reach it.`}
        />
      )}
      {scheduleImpact && (
        <Notice tone="warning" message={scheduleImpact.message}>
          {canPause && (
            <ToggleRow
              isStandalone
              title="Pause plans on this gate"
              isOn={shouldPause}
              onChange={setShouldPause}
            />
          )}
        </Notice>
      )}
    </ConfirmSheet>
  );
}
