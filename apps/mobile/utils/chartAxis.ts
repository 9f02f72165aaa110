export interface ChartAxis {
  min: number;
  max: number;
  /** In ascending order, from `min` to `max`. */
  ticks: number[];
  fractionDigits: number;
}

/** Returns an axis that covers `low` to `high` in about `sectionCount` steps of 1, 2 or 5 times a power of ten. */
export function createChartAxis(low: number, high: number, sectionCount = 3): ChartAxis {
  const roughStep = Math.max((high - low || Math.abs(high) || 1) / sectionCount, 0.01);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(low / step);
  const lastIndex = Math.max(Math.ceil(high / step), firstIndex + 1);
  return {
    min: firstIndex * step,
    max: lastIndex * step,
    ticks: Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * step),
    fractionDigits: Math.max(0, -Math.floor(Math.log10(step))),
  };
}
