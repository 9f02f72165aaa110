import type { TileCoordinates, TileSource } from '@headgate/server/adapters/tileSource';
import sharp from 'sharp';
import {
  canalPaths,
  highwayPath,
  ORIGIN_IN_WORLD,
  type Point,
  reservoirCenter,
  riverPath,
  WORLD_SIZE_KM,
} from '../demo/geography';
import { hashToUnit, sampleNoise } from '../demo/noise';

const TILE_SIZE_PX = 256;
const PIXEL_RATIO = 2;
/** A quarter section, the size of one centre pivot. */
const FIELD_SIZE_KM = 0.8;
const MIN_FIELD_ZOOM = 9;
const cropColors = ['#D5E8CE', '#D0E5CA', '#DBEBD3', '#D5E8CE', '#DFEAD3', '#E7E8DC'];
const colors = {
  ground: '#F0EDE4',
  boundary: '#F6F4EC',
  contour: '#E2DCCB',
  water: '#3F92D8',
  lake: '#9FCBEE',
  road: '#FFFFFF',
  roadEdge: '#CFCABD',
};

interface Viewport {
  west: number;
  south: number;
  sizeKm: number;
  /** Size of one CSS pixel. */
  pixelKm: number;
}

function isInValley(x: number, y: number): boolean {
  return Math.hypot(x / (8 + 1.6 * sampleNoise(y / 3, Math.sign(x))), y / 24) < 1;
}

/** Subdivides `path` and displaces the new points; the original vertices stay where they are. */
function addMeanders(path: readonly Point[], amplitudeKm: number, wavelengthKm: number): Point[] {
  return path.flatMap(([startX, startY], segmentIndex) => {
    const [endX, endY] = path[segmentIndex + 1] ?? [startX, startY];
    const lengthKm = Math.hypot(endX - startX, endY - startY) || 1e-6;
    const stepCount = Math.min(300, Math.ceil((lengthKm / wavelengthKm) * 8));
    return Array.from({ length: stepCount }, (_, stepIndex): Point => {
      const fraction = stepIndex / stepCount;
      const taper = Math.min(1, (Math.sin(fraction * Math.PI) * lengthKm) / wavelengthKm / 3);
      const offset =
        (sampleNoise((fraction * lengthKm) / wavelengthKm, segmentIndex) * amplitudeKm * taper) / lengthKm;
      return [
        startX + (endX - startX) * fraction - (endY - startY) * offset,
        startY + (endY - startY) * fraction + (endX - startX) * offset,
      ];
    });
  });
}

function toPathData(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(4)} ${y.toFixed(4)}`).join('L')}`;
}

function createBlob([centerX, centerY]: Point, radiusKm: number, seed: number): string {
  const points = Array.from({ length: 60 }, (_, index): Point => {
    const angle = (index / 60) * 2 * Math.PI;
    const radius =
      radiusKm *
      (1 +
        0.22 * Math.sin(2 * angle + seed) +
        0.12 * Math.sin(3 * angle + 2 * seed) +
        0.06 * Math.sin(7 * angle));
    return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
  });
  return `${toPathData(points)}Z`;
}

function drawLine(pathData: string, color: string, widthKm: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${widthKm}"/>`;
}

function drawGrid(
  { west, south, sizeKm }: Viewport,
  cellKm: number,
  drawCell: (column: number, row: number) => string,
): string {
  let markup = '';
  for (let column = Math.floor(west / cellKm) - 1; column <= (west + sizeKm) / cellKm + 1; column++) {
    for (let row = Math.floor(south / cellKm) - 1; row <= (south + sizeKm) / cellKm + 1; row++)
      markup += drawCell(column, row);
  }
  return markup;
}

function pickCropColor(seed: number): string | undefined {
  return cropColors[Math.floor(hashToUnit(seed, 3) * cropColors.length)];
}

function drawParcels(x: number, y: number, width: number, height: number, seed: number): string {
  if (width * height < 0.05 + 0.5 * hashToUnit(seed) ** 2) {
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${pickCropColor(seed)}"/>`;
  }
  const ratio = 0.3 + 0.4 * hashToUnit(seed, 1);
  return width > height
    ? drawParcels(x, y, width * ratio, height, seed * 2) +
        drawParcels(x + width * ratio, y, width * (1 - ratio), height, seed * 2 + 1)
    : drawParcels(x, y, width, height * ratio, seed * 2) +
        drawParcels(x, y + height * ratio, width, height * (1 - ratio), seed * 2 + 1);
}

function drawPivot(x: number, y: number, seed: number, hasWheelTracks: boolean): string {
  const radius = FIELD_SIZE_KM * 0.485;
  const angle = hashToUnit(seed, 2) * 2 * Math.PI;
  const trackRadii = hasWheelTracks ? [0.2, 0.4, 0.6, 0.8].map((ratio) => ratio * radius) : [];
  return [
    `<circle cx="${x}" cy="${y}" r="${radius}" fill="${pickCropColor(seed)}"/>`,
    ...trackRadii.map(
      (trackRadius) => `<circle cx="${x}" cy="${y}" r="${trackRadius}" fill="none" stroke-opacity="0.5"/>`,
    ),
    hasWheelTracks ? `<path d="M${x} ${y}l${radius * Math.cos(angle)} ${radius * Math.sin(angle)}"/>` : '',
  ].join('');
}

const riverPoints = addMeanders(riverPath, 0.28, 0.45);
const canals = Object.entries(canalPaths).map(([name, path]) => ({
  name,
  points: addMeanders(path, 0.025, 0.25),
}));
const riverData = toPathData(riverPoints);
const highwayData = toPathData(highwayPath);
const canalLines = canals.map(({ name, points }) => ({
  pathData: toPathData(points),
  scale: name === 'main' ? 1.4 : name.endsWith('Ditch') ? 0.65 : 1,
}));
/** A pivot cannot cross a waterway or the highway. */
const crossedFields = new Set(
  [...riverPoints, ...addMeanders(highwayPath, 0, 1), ...canals.flatMap(({ points }) => points)].map(
    ([x, y]) => `${Math.floor(x / FIELD_SIZE_KM)},${Math.floor(y / FIELD_SIZE_KM)}`,
  ),
);

function drawFields(viewport: Viewport): string {
  const { pixelKm } = viewport;
  let roads = '';
  const fields = drawGrid(viewport, FIELD_SIZE_KM, (column, row) => {
    const [x, y] = [column * FIELD_SIZE_KM, row * FIELD_SIZE_KM];
    if (!isInValley(x, y)) return '';
    if (column % 3 === 0) roads += `M${x} ${y}v${FIELD_SIZE_KM}`;
    if (row % 4 === 0) roads += `M${x} ${y}h${FIELD_SIZE_KM}`;
    const seed = Math.floor(hashToUnit(column, row) * 1e6);
    const hasPivot = hashToUnit(seed, 4) < 0.62 && !crossedFields.has(`${column},${row}`);
    const ground = `<rect x="${x}" y="${y}" width="${FIELD_SIZE_KM}" height="${FIELD_SIZE_KM}" fill="#E8ECE0"/>`;
    return hasPivot
      ? ground + drawPivot(x + FIELD_SIZE_KM / 2, y + FIELD_SIZE_KM / 2, seed, pixelKm < 0.01)
      : drawParcels(x, y, FIELD_SIZE_KM, FIELD_SIZE_KM, seed);
  });
  const lineKm = Math.min(pixelKm, 0.04);
  return `<g stroke="${colors.boundary}" stroke-width="${lineKm * 0.9}">${fields}</g>${roads && drawRoad(roads, Math.max(0.008, lineKm * 1.2), lineKm)}`;
}

function drawRoad(pathData: string, widthKm: number, edgeKm: number): string {
  return drawLine(pathData, colors.roadEdge, widthKm + edgeKm) + drawLine(pathData, colors.road, widthKm);
}

function drawHills(viewport: Viewport): string {
  const cellKm = Math.max(3.5, viewport.sizeKm / 6);
  return drawGrid(viewport, cellKm, (column, row) => {
    const center: Point = [
      (column + 0.3 + 0.4 * hashToUnit(column, row, 5)) * cellKm,
      (row + 0.3 + 0.4 * hashToUnit(column, row, 6)) * cellKm,
    ];
    const contours = [0.1, 0.21, 0.33, 0.45].map((ratio) =>
      createBlob(center, ratio * cellKm, hashToUnit(column, row) * 9),
    );
    return drawLine(contours.join(''), colors.contour, viewport.pixelKm);
  });
}

function drawTile({ z, x, y }: TileCoordinates): string {
  const sizeKm = WORLD_SIZE_KM / 2 ** z;
  const pixelKm = sizeKm / TILE_SIZE_PX;
  const west = x * sizeKm - ORIGIN_IN_WORLD[0] * WORLD_SIZE_KM;
  const north = ORIGIN_IN_WORLD[1] * WORLD_SIZE_KM - y * sizeKm;
  const viewport = { west, south: north - sizeKm, sizeKm, pixelKm };
  const imageSizePx = TILE_SIZE_PX * PIXEL_RATIO;
  const scale = imageSizePx / sizeKm;
  const lineKm = Math.min(pixelKm, 0.06);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${imageSizePx}" height="${imageSizePx}">
    <rect width="100%" height="100%" fill="${colors.ground}"/>
    <g transform="scale(${scale} ${-scale}) translate(${-west} ${-north})" stroke-linejoin="round" stroke-linecap="round">
      ${drawHills(viewport)}
      ${z >= MIN_FIELD_ZOOM ? drawFields(viewport) : `<ellipse rx="8" ry="24" fill="${cropColors[0]}"/>`}
      ${drawLine(riverData, '#BFD8AC', 0.3)}
      ${drawLine(riverData, colors.lake, Math.max(0.06, lineKm * 5, pixelKm))}
      ${canalLines.map((canal) => drawLine(canal.pathData, colors.water, Math.max(0.008, lineKm * 1.7) * canal.scale)).join('')}
      <path d="${createBlob(reservoirCenter, 0.55, 4)}" fill="${colors.lake}" stroke="${colors.water}" stroke-width="${lineKm}"/>
      ${drawRoad(highwayData, Math.max(0.02, lineKm * 3.5), pixelKm * 1.5)}
    </g>
  </svg>`;
}

/** Draws the fictional valley on demand: river, canals, roads, parcels and centre pivots. */
export const generatedTileSource: TileSource = {
  maxZoom: 18,
  getTile: (coordinates) =>
    sharp(Buffer.from(drawTile(coordinates)))
      .png({ compressionLevel: 3 })
      .toBuffer(),
};
