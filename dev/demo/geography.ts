import type { Coordinates } from '@headgate/domain';

/** Kilometres east and north of the centre of the fictional Alder Valley. */
export type Point = readonly [x: number, y: number];

const ORIGIN: Coordinates = { lat: 43.38, lng: -114.22 };
const EARTH_CIRCUMFERENCE_KM = 40_075;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Width of the Web Mercator world at the valley's scale. */
export const WORLD_SIZE_KM = EARTH_CIRCUMFERENCE_KM * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);

/** The valley's centre in Web Mercator units from 0 to 1, measured from the north-west corner. */
export const ORIGIN_IN_WORLD: Point = [
  ORIGIN.lng / 360 + 0.5,
  0.5 - Math.asinh(Math.tan(ORIGIN.lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
];

export function toCoordinates([x, y]: Point): Coordinates {
  const lat =
    Math.atan(Math.sinh(2 * Math.PI * (0.5 - ORIGIN_IN_WORLD[1] + y / WORLD_SIZE_KM))) / RADIANS_PER_DEGREE;
  const lng = ORIGIN.lng + (360 * x) / WORLD_SIZE_KM;
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

function parsePath(text: string): Point[] {
  return text.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return [x, y];
  });
}

export const riverPath = parsePath(
  '9,90 -2,55 4,34 1.5,20 2.2,12 0.9,8.6 -0.3,7.3 -1.9,7.4 -3.5,6.6 -4.7,4.4 -4.5,0.8 -5.2,-4 -4.4,-8.6 -1.2,-11 -2,-22 6,-48 -4,-90',
);
export const highwayPath = parsePath(
  '5,90 -4,55 0,22 0.4,11.5 2.4,8.4 5.3,3.4 5.6,-4 4.8,-9.6 3,-24 9,-48 0,-90',
);

/** Each path runs downstream. */
export const canalPaths = {
  main: parsePath(
    '-0.3,7.3 -0.2,7.2 0.2,6.5 0.15,5.8 0.5,5.2 0.3,4.4 0.1,3.6 0.15,2.5 -0.2,1.6 -0.1,0.4 -0.15,-0.8 0.3,-1.7 0.1,-3.3 0.1,-4.8 -0.25,-5.6 0,-6.8 -0.1,-8.6 -1.2,-11',
  ),
  highline: parsePath('0.15,5.8 1.1,5.9 1.7,5.5 2.6,5.55 3.3,5 3.7,4.2 4.3,3.8 4.4,2.6'),
  eastLateral: parsePath(
    '0.15,2.5 1.2,2.42 2.3,2.42 3.2,1.6 3.22,0.1 3.5,-0.6 3.4,-2 3.22,-3.1 3.25,-4.6 3.3,-5.6',
  ),
  westLateral: parsePath(
    '0.3,4.4 -0.9,4.02 -2.3,4.02 -3.3,2.9 -3.22,1.4 -3.5,0.5 -3.4,-0.7 -3.22,-2.2 -3.3,-3.9 -3.2,-5.7 -3.4,-7.4 -4.4,-8.6',
  ),
  orchardDitch: parsePath('3.4,-2 2.42,-2.42 1.62,-2.42 1.6,-4.8'),
  cottonwoodDitch: parsePath('-3.4,-0.7 -2.4,-0.82 -1.62,-0.85 -1.6,-3.2'),
  benchDitch: parsePath('-3.3,-3.9 -2.42,-4.05 -1.7,-4.8 -1.62,-7.2'),
  millDitch: parsePath('-0.1,0.4 0.8,0.05 1.6,0.02 1.62,-1.5'),
};

export const reservoirCenter: Point = [3.45, -6.1];
