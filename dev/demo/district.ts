import type { StationKind } from '@headgate/domain';
import type { Point } from './geography';

export const DEMO_DISTRICT_NAME = 'Alder Valley';
export const DEMO_TIME_ZONE = 'America/Boise';

/** Usual opening of each demo gate, in percent. */
export const nominalOpenings = {
  'River Headgate': 70,
  'West Lateral Gate': 45,
  'East Lateral Gate': 25,
  'Mill Check Gate': 60,
  'Orchard Gate': 50,
  'Bench Gate': 35,
};
export type DemoGateName = keyof typeof nominalOpenings;

export interface DemoStation {
  name: string;
  point: Point;
  kind: StationKind;
  nominalFlowM3s: number;
  nominalLevelM: number;
  billable: boolean;
  /** The station's own gate, if it has one. */
  gateName?: DemoGateName | undefined;
  /** The nearest upstream gate; with its own gate, it determines the station's flow. */
  upstreamGateName?: DemoGateName | undefined;
}

const stationRows: [string, Point, StationKind, number, number, boolean, DemoGateName?, DemoGateName?][] = [
  ['Alder River Gauge', [-3.5, 6.6], 'level', 30, 1.74, false],
  ['River Intake', [-0.2, 7.2], 'combined', 9.4, 2.1, false, undefined, 'River Headgate'],
  ['Highline Flume', [3.3, 5], 'flow', 0.92, 0.5, true, 'River Headgate'],
  ['Main Canal Mile 3', [0.1, 3.6], 'combined', 6.4, 1.86, false, 'River Headgate'],
  ['West Lateral', [-3.3, 2.9], 'combined', 1.78, 1.05, true, 'River Headgate', 'West Lateral Gate'],
  ['East Lateral', [3.2, 1.6], 'combined', 2.16, 1.18, true, 'River Headgate', 'East Lateral Gate'],
  ['Mill Check', [-0.1, 0.4], 'combined', 3.94, 2, false, 'River Headgate', 'Mill Check Gate'],
  ['Cottonwood Weir', [-3.4, -0.7], 'combined', 0.48, 0.46, true, 'West Lateral Gate'],
  ['Orchard Turnout', [3.4, -2], 'combined', 0.64, 0.55, true, 'East Lateral Gate', 'Orchard Gate'],
  ['Main Canal Mile 7', [0.1, -3.3], 'combined', 2.85, 1.32, true, 'Mill Check Gate'],
  ['Bench Turnout', [-3.3, -3.9], 'combined', 0.37, 0.41, true, 'West Lateral Gate', 'Bench Gate'],
  ['Heron Reservoir', [3.3, -5.6], 'level', 1, 4.6, false],
  ['South Drain', [0, -6.8], 'combined', 0.31, 0.42, false, 'Mill Check Gate'],
  ['Meadow Flume', [-3.4, -7.4], 'flow', 0.26, 0.3, true, 'West Lateral Gate'],
];

export const demoStations: DemoStation[] = stationRows.map(
  ([name, point, kind, nominalFlowM3s, nominalLevelM, billable, upstreamGateName, gateName]) => ({
    name,
    point,
    kind,
    nominalFlowM3s,
    nominalLevelM,
    billable,
    upstreamGateName,
    gateName,
  }),
);

export function getLevelLimit({ nominalLevelM }: DemoStation): number {
  return Math.ceil(nominalLevelM * 15) / 10;
}

export function getDemoDeviceKey({ name }: DemoStation): string {
  return `demo-${name.toLowerCase().replaceAll(' ', '-')}`;
}
