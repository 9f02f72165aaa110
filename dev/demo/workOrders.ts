import type { OrderStatus } from '@headgate/domain';
import type { SceneName } from '../simulator/camera/structures';

export interface DemoStop {
  stationName: string;
  note?: string;
  photo?: SceneName;
}

export interface DemoOrder {
  title: string;
  note?: string;
  assignee: 'inspector' | 'secondInspector';
  status: OrderStatus;
  /** Hours from now until the round starts, or would have started. */
  startHours: number;
  /** Hours from the start until the order is due. */
  allowedHours: number;
  stops: DemoStop[];
  /** Number of stops that are checked in; defaults to all for a submitted order and otherwise to none. */
  visitedCount?: number;
}

export const demoOrders: DemoOrder[] = [
  {
    title: 'Read the highline staff gauges',
    assignee: 'inspector',
    status: 'submitted',
    startHours: -214,
    allowedHours: 8,
    stops: [
      { stationName: 'River Intake' },
      { stationName: 'Highline Flume', note: 'Staff gauge 0.50 m, logger 0.51 m.' },
    ],
  },
  {
    title: 'Storm damage check',
    assignee: 'inspector',
    status: 'cancelled',
    startHours: -143,
    allowedHours: 5,
    visitedCount: 2,
    stops: [
      { stationName: 'Cottonwood Weir' },
      { stationName: 'Bench Turnout', note: 'Bank road is washed out south of the turnout.', photo: 'gate' },
      { stationName: 'Meadow Flume' },
    ],
  },
  {
    title: 'West lateral round',
    assignee: 'secondInspector',
    status: 'submitted',
    startHours: -97,
    allowedHours: 8,
    stops: [
      { stationName: 'West Lateral', note: 'Greased the gate stem.', photo: 'headworks' },
      { stationName: 'Cottonwood Weir' },
      { stationName: 'Bench Turnout' },
      { stationName: 'Meadow Flume', note: 'Silt in the stilling well. Flushed it.' },
    ],
  },
  {
    title: 'Main canal bank patrol',
    assignee: 'inspector',
    status: 'submitted',
    startHours: -26,
    allowedHours: 8,
    stops: [
      { stationName: 'River Intake', note: 'Raked two branches off the trash rack.', photo: 'headworks' },
      { stationName: 'Main Canal Mile 3' },
      {
        stationName: 'Mill Check',
        note: 'Wet spot on the left bank, 20 m below the check. Needs watching.',
        photo: 'gate',
      },
      { stationName: 'Main Canal Mile 7' },
    ],
  },
  {
    title: 'Check South Drain sensor',
    assignee: 'secondInspector',
    status: 'assigned',
    startHours: -28,
    allowedHours: 8,
    note: 'The logger keeps dropping out. Check the battery and the antenna cable.',
    stops: [{ stationName: 'South Drain' }],
  },
  {
    title: 'Weekly east lateral round',
    assignee: 'inspector',
    status: 'accepted',
    startHours: -0.6,
    allowedHours: 8,
    visitedCount: 2,
    stops: [
      { stationName: 'Main Canal Mile 3', photo: 'overflowWeir' },
      { stationName: 'East Lateral' },
      { stationName: 'Orchard Turnout' },
      { stationName: 'Heron Reservoir' },
    ],
  },
  {
    title: 'Clear the trash racks',
    assignee: 'inspector',
    status: 'assigned',
    startHours: -1,
    allowedHours: 50,
    note: 'Weed cutting upstream ends today, so expect debris.',
    stops: [{ stationName: 'River Intake' }, { stationName: 'West Lateral' }, { stationName: 'Mill Check' }],
  },
];
