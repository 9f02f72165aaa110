/** Switches of the dev panel, with their state at start. */
export const scenarioDefinitions = {
  millAlarm: {
    label: 'High water at Mill Check',
    stationName: 'Mill Check',
    effect: 'alarm',
    isDefault: true,
  },
  eastAlarm: {
    label: 'High water at East Lateral',
    stationName: 'East Lateral',
    effect: 'alarm',
    isDefault: false,
  },
  drainOffline: {
    label: 'South Drain offline',
    stationName: 'South Drain',
    effect: 'offline',
    isDefault: true,
  },
  benchOffline: {
    label: 'Bench Turnout and its gate offline',
    stationName: 'Bench Turnout',
    effect: 'offline',
    isDefault: false,
  },
  orchardFault: {
    label: 'Orchard Gate fault',
    stationName: 'Orchard Turnout',
    effect: 'fault',
    isDefault: false,
  },
  weirCameraOffline: {
    label: 'Cottonwood Weir camera offline',
    stationName: 'Cottonwood Weir',
    effect: 'videoOffline',
    isDefault: true,
  },
  phoneOffline: {
    label: 'Phone has no connection',
    stationName: null,
    effect: 'disconnect',
    isDefault: false,
  },
} as const;

export type ScenarioName = keyof typeof scenarioDefinitions;
export type ScenarioEffect = (typeof scenarioDefinitions)[ScenarioName]['effect'];

export const scenarioNames = Object.keys(scenarioDefinitions) as ScenarioName[];
export const defaultScenarioNames = scenarioNames.filter((name) => scenarioDefinitions[name].isDefault);
