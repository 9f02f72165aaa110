import { type District, formatCount, formatNumber, type User } from '@headgate/domain';
import { Button, Progress } from '@mantine/core';
import { Activity, Building2, Check, KeyRound, type LucideIcon, UserRound, Video, Waves } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { CameraDialog } from '@/components/cameras/CameraDialog';
import { GateDialog } from '@/components/gates/GateDialog';
import { IssueKeyDialog } from '@/components/stations/IssueKeyDialog';
import { StationDialog } from '@/components/stations/StationDialog';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { GateIcon } from '@/components/ui/GateIcon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { UserDialog } from '@/components/users/UserDialog';
import { useDialogs } from '@/contexts/DialogContext';
import type { Inventory } from '@/hooks/useResources';
import { getStationPath } from '@/navigation/paths';
import { DistrictDialog } from './DistrictDialog';

interface SetupState extends Inventory {
  district?: District;
  /** The district's active users. */
  members: User[];
}

interface SetupStep {
  title: string;
  icon: LucideIcon;
  instruction: string;
  /** Describes the outcome of a completed step; falsy until then. */
  result: string | false | undefined;
  actionLabel: string;
  /** The path or dialog that completes the step; undefined while an earlier step is missing. */
  target: string | ReactElement | undefined;
  isOptional?: boolean;
}

function listSteps({ district, stations, gates, cameras, members }: SetupState): SetupStep[] {
  const [station] = stations;
  const keyedStations = stations.filter(({ hasDeviceKey }) => hasDeviceKey);
  const reportingCount = stations.filter(({ lastReadingAt }) => lastReadingAt).length;
  const describeCount = (count: number, noun: string): string | false =>
    count > 0 && formatCount(count, noun);
  const describeShare = (count: number): string | false =>
    count > 0 && `${formatNumber(count, 0)} of ${formatCount(stations.length, 'station')}`;
  return [
    {
      title: 'Create the district',
      icon: Building2,
      instruction: 'Its name, time zone, currency and fee rate.',
      result: district?.name,
      actionLabel: 'Add district',
      target: <DistrictDialog />,
    },
    {
      title: 'Add a station',
      icon: Waves,
      instruction: 'A site where flow or water level is measured.',
      result: describeCount(stations.length, 'station'),
      actionLabel: 'Add station',
      target: district && <StationDialog />,
    },
    {
      title: 'Create a device key',
      icon: KeyRound,
      instruction: 'The logger and gate controllers connect with it.',
      result: describeShare(keyedStations.length),
      actionLabel: 'Create key',
      target: station && <IssueKeyDialog station={station} />,
    },
    {
      title: 'Receive a reading',
      icon: Activity,
      instruction: 'The station goes online when its logger reports.',
      result: describeShare(reportingCount),
      actionLabel: 'Open station',
      target: keyedStations[0] && getStationPath(keyedStations[0]),
    },
    {
      title: 'Add gates',
      icon: GateIcon,
      instruction: 'Optional. For remote control and dispatch plans.',
      result: describeCount(gates.length, 'gate'),
      actionLabel: 'Add gate',
      target: station && <GateDialog />,
      isOptional: true,
    },
    {
      title: 'Add cameras',
      icon: Video,
      instruction: 'Optional. For live video and snapshots.',
      result: describeCount(cameras.length, 'camera'),
      actionLabel: 'Add camera',
      target: station && <CameraDialog />,
      isOptional: true,
    },
    {
      title: 'Add a project lead',
      icon: UserRound,
      instruction: 'Leads run the district from the phone app.',
      result: describeCount(members.filter(({ role }) => role === 'lead').length, 'project lead'),
      actionLabel: 'Add lead',
      target: district && <UserDialog defaultRole="lead" />,
    },
  ];
}

function isStepOutstanding({ result, isOptional }: SetupStep): boolean {
  return !result && !isOptional;
}

export function isSetupComplete(state: SetupState): boolean {
  return !listSteps(state).some(isStepOutstanding);
}

export function SetupChecklist(state: SetupState): ReactNode {
  const navigate = useNavigate();
  const { openDialog } = useDialogs();
  const steps = listSteps(state);
  const doneCount = steps.filter(({ result }) => result).length;
  const nextIndex = steps.findIndex(isStepOutstanding);
  return (
    <Card title="Set-up" accessory={<Badge label={`${doneCount} of ${steps.length} done`} tone="primary" />}>
      <Progress
        aria-label="Set-up progress"
        value={(100 * doneCount) / steps.length}
        size={6}
        color="var(--primary)"
        bg="var(--progressBackground)"
      />
      <div role="list">
        {steps.map(({ title, icon, instruction, result, actionLabel, target }, index) => (
          <ListRow
            key={title}
            leading={
              result ? (
                <IconDisc icon={Check} tone="success" />
              ) : (
                <IconDisc icon={icon} tone={index === nextIndex ? 'primary' : 'neutral'} />
              )
            }
            title={title}
            subtitle={result ? `Done · ${result}` : instruction}
          >
            {!result && target && (
              <Button
                variant={index === nextIndex ? 'primary' : 'secondary'}
                onClick={() => (typeof target === 'string' ? navigate(target) : openDialog(target))}
              >
                {actionLabel}
              </Button>
            )}
          </ListRow>
        ))}
      </div>
    </Card>
  );
}
