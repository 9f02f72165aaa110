import type { Gate } from '@headgate/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { type ReactNode, useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { usePermission } from '@/contexts/SessionContext';
import { PauseSheet } from './PauseSheet';

/** Render it only for a paused gate. */
export function PausedNotice({ gate }: { gate: Gate }): ReactNode {
  const canManagePlans = usePermission('plan:manage');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        icon={CirclePause}
        message={`Plans on ${gate.name} are paused`}
        actionLabel="Resume"
        onPress={canManagePlans ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && <PauseSheet gate={gate} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
