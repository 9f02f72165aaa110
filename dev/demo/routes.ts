import { canalPaths, type Point } from './geography';

function getLengthKm(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns the canal vertices from the river down to `point`, or only `point` if no canal reaches it. */
function getUpstreamPath(point: Point): Point[] {
  for (const path of Object.values(canalPaths)) {
    const upstreamPoint = path[path.findIndex((vertex) => getLengthKm(vertex, point) === 0) - 1];
    if (upstreamPoint) return [...getUpstreamPath(upstreamPoint), point];
  }
  return [point];
}

/** Returns the path along the canal banks between two stations. */
export function findCanalRoute(from: Point, to: Point): Point[] {
  const [fromPath, toPath] = [getUpstreamPath(from), getUpstreamPath(to)];
  const sharedCount = fromPath.filter((vertex, index) => String(vertex) === String(toPath[index])).length;
  return [...fromPath.slice(Math.max(0, sharedCount - 1)).reverse(), ...toPath.slice(sharedCount)];
}

/** Returns `path` with further vertices, so that they are at most `stepKm` apart. */
export function resamplePath(path: readonly Point[], stepKm: number): Point[] {
  return path.flatMap((to, index) => {
    const from = path[index - 1];
    if (!from) return [to];
    const stepCount = Math.ceil(getLengthKm(from, to) / stepKm);
    return Array.from({ length: stepCount }, (_, stepIndex): Point => {
      const fraction = (stepIndex + 1) / stepCount;
      return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
    });
  });
}
