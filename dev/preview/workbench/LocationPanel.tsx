import { SECOND_MS } from '@headgate/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { demoStations } from '../../demo/district';
import { type Point, toCoordinates } from '../../demo/geography';
import { findCanalRoute, resamplePath } from '../../demo/routes';
import { writeSimulatedLocation } from '../adapters/simulatedLocation';

const INITIAL_STATION_NAME = 'Orchard Turnout';
const STEP_KM = 0.1;
/** The position jumps to this many steps before the station, and then takes one per second. */
const APPROACH_STEP_COUNT = 5;

const stationOptions = demoStations.map(({ name, point }) => ({ value: point, label: name }));
const offsetOptions = [
  { value: 0.03, label: 'At the point' },
  { value: 0.08, label: '80 m away' },
  { value: 0.3, label: '300 m away' },
];
const signalOptions = (['Good GPS', 'Weak', 'No signal', 'Denied'] as const).map((label) => ({
  value: label,
  label,
}));
type Signal = (typeof signalOptions)[number]['value'];

export function LocationPanel(): ReactNode {
  const [station, setStation] = useState<Point>(
    stationOptions.find(({ label }) => label === INITIAL_STATION_NAME)?.value ?? [0, 0],
  );
  const [approach, setApproach] = useState<Point[]>([]);
  const [offsetKm, setOffsetKm] = useState(0.3);
  const [signal, setSignal] = useState<Signal>('Good GPS');

  useEffect(() => {
    const coordinates = toCoordinates(approach[0] ?? [station[0], station[1] + offsetKm]);
    writeSimulatedLocation({
      isAllowed: signal !== 'Denied',
      position: signal === 'No signal' ? null : { ...coordinates, accuracyM: signal === 'Weak' ? 65 : 9 },
    });
    if (approach.length === 0) return undefined;
    const timer = setTimeout(() => setApproach(approach.slice(1)), SECOND_MS);
    return () => clearTimeout(timer);
  }, [station, approach, offsetKm, signal]);

  function driveToStation(destination: Point): void {
    setApproach(resamplePath(findCanalRoute(station, destination), STEP_KM).slice(-APPROACH_STEP_COUNT, -1));
    setStation(destination);
    setOffsetKm(0.03);
  }

  return (
    <>
      <SectionTitle>Phone position</SectionTitle>
      <Text variant="caption">Used while the inspector has an accepted order.</Text>
      <SegmentedControl
        label="Distance from the station"
        options={offsetOptions}
        value={offsetKm}
        onChange={setOffsetKm}
      />
      <SegmentedControl label="GPS" options={signalOptions} value={signal} onChange={setSignal} />
      <ChipGroup label="Drive to" options={stationOptions} value={station} onChange={driveToStation} />
    </>
  );
}
