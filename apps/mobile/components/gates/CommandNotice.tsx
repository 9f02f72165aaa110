import { describeCommand, type Gate, getCommandStatus, MINUTE_MS, toEpochMs } from '@headgate/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useRef } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import { announceLiveChange } from '@/utils/accessibility';
import { playOutcomeHaptic } from '@/utils/haptics';
import { commandStatusStyles } from './gateStatus';

const SUCCESS_DISPLAY_MS = 2 * MINUTE_MS;

/** The last command's progress. A failure or timeout stays until the next command. */
export function CommandNotice({ gate }: { gate: Gate }): ReactNode {
  const nowMs = useNow();
  const command = gate.lastCommand;
  const status = command?.status;
  const previousStatus = useRef(status);
  useEffect(() => {
    if (previousStatus.current === 'pending' && status && status !== 'pending') {
      playOutcomeHaptic(status === 'done');
      announceLiveChange(commandStatusStyles[status].label);
    }
    previousStatus.current = status;
  }, [status]);

  if (!command || !status) return null;
  const isMoving = gate.state === 'moving';
  if (
    status === 'done' &&
    (gate.travelError || (!isMoving && nowMs - toEpochMs(command.sentAt) > SUCCESS_DISPLAY_MS))
  )
    return null;
  const description = describeCommand(command);
  if (getCommandStatus(command, nowMs) !== status) {
    return (
      <Notice
        tone="warning"
        message={`Outcome unknown: ${description}. Reconnect to see what the gate did.`}
      />
    );
  }

  const { label, tone } = commandStatusStyles[status];
  const detail = {
    pending: 'Waiting for the gate to reply.',
    done: isMoving ? 'The gate accepted it and is still moving.' : 'The gate confirmed it.',
    failed: command.error ? `The gate replied: ${command.error}` : 'The gate refused it.',
    timeout: command.ackAt
      ? 'The gate replied late; check its opening.'
      : 'The gate did not reply, but it may have moved.',
  }[status];
  return (
    <Notice
      tone={tone}
      isLoading={status === 'pending'}
      icon={status === 'done' ? CircleCheck : undefined}
      message={`${label}: ${description}. ${detail}`}
    />
  );
}
