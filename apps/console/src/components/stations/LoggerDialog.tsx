import { SECOND_MS, type Station } from '@headgate/domain';
import { Button } from '@mantine/core';
import { CircleCheck, Timer } from 'lucide-react';
import type { ReactNode } from 'react';
import { CodeBlock } from '@/components/ui/CodeBlock';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useNavigationBlocker } from '@/contexts/BlockerContext';
import { useDialogs } from '@/contexts/DialogContext';
import { useStations } from '@/hooks/useResources';
import { buildReadingExample } from '@/utils/curlExamples';

interface LoggerDialogProps {
  station: Station;
  /** A key that was just issued. Escape, Back and a click outside then do not close the dialog. */
  deviceKey?: string;
}

export function LoggerDialog({ station, deviceKey }: LoggerDialogProps): ReactNode {
  const { closeDialog } = useDialogs();
  useNavigationBlocker(deviceKey !== undefined);
  const { lastReadingAt } =
    useStations({ refetchInterval: 2 * SECOND_MS }).data?.find(({ id }) => id === station.id) ?? station;
  return (
    <Dialog
      title="Connect a logger"
      subtitle={station.name}
      width={760}
      buttons={
        <Button size="lg" onClick={closeDialog}>
          {deviceKey ? 'I have saved the key' : 'Done'}
        </Button>
      }
      onDismiss={deviceKey ? undefined : closeDialog}
    >
      {deviceKey && (
        <>
          <Notice tone="warning">Copy the key now. It is not shown again.</Notice>
          <CodeBlock label="Device key" text={deviceKey} />
        </>
      )}
      <CodeBlock
        label="Example request"
        text={buildReadingExample(station.kind, deviceKey)}
        hint={`This stores a real reading, so put in the site’s current values${deviceKey ? '' : ' and its device key'}.`}
      />
      <Notice tone="primary" icon={Timer}>
        Send a reading at least every 15 minutes. After 30 minutes without one, the station is offline and its
        water is not counted.
      </Notice>
      {lastReadingAt !== station.lastReadingAt && (
        <Notice tone="success" icon={CircleCheck}>
          A new reading has arrived.
        </Notice>
      )}
    </Dialog>
  );
}
