import sharp, { type Sharp } from 'sharp';
import { hashToUnit, sampleNoise } from '../../demo/noise';
import { drawStructure, type SceneName, STRUCTURE_Y } from './structures';
import { drawRect, repeatShape } from './svg';

// The origin is the canal's vanishing point on the horizon.

const HALF_WIDTH = 1500;
const BOTTOM = 720;
/** Ratio of the canal's half width to the distance below the horizon. */
const WATER_SPREAD = 0.82;

const lightings = {
  morning: { zenith: '#7FA6D6', horizon: '#FBE3C6', tint: '#FFB070', tintOpacity: 0.1 },
  day: { zenith: '#4F97DB', horizon: '#DCEBF3', tint: '#FFFFFF', tintOpacity: 0 },
  evening: { zenith: '#56659F', horizon: '#F9B98A', tint: '#5A2A48', tintOpacity: 0.2 },
};
export type Lighting = keyof typeof lightings;

/** Each axis runs from -1 to 1, except `zoom`, which starts at 0. */
export interface CameraPosition {
  pan: number;
  tilt: number;
  zoom: number;
}

interface FrameOptions {
  scene: SceneName;
  position: CameraPosition;
  width: number;
  lighting?: Lighting;
  /** Position in the water's animation loop, from 0 to 1. */
  phase?: number;
}

function drawGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

/** Draws a strip of ground that runs from the vanishing point towards the camera. */
function drawStrip(leftSpread: number, rightSpread: number, fill: string): string {
  return `<path d="M0 0L${leftSpread * BOTTOM} ${BOTTOM}H${rightSpread * BOTTOM}z" fill="${fill}"/>`;
}

function drawRidge(height: number, seed: number, fill: string): string {
  const points = repeatShape(121, (index) => {
    const x = index * 25 - HALF_WIDTH;
    const relief = 1 + 0.45 * sampleNoise(x / 260, seed) + 0.12 * sampleNoise(x / 70, seed + 1);
    return `L${x} ${-height * relief * Math.min(1, 0.4 + Math.abs(x) / 700)}`;
  });
  return `<path d="M${-HALF_WIDTH} 1${points}V1z" fill="${fill}"/>`;
}

function drawClouds(seed: number): string {
  return repeatShape(9, (index) => {
    const x = (index + hashToUnit(index, seed) * 0.6) * 330 - HALF_WIDTH;
    const scale = 0.6 + hashToUnit(index, seed, 1);
    return `<path transform="translate(${x} ${-70 - scale * 150}) scale(${scale})" fill="#FFF" opacity="0.8"
      d="M0 0a16 14 0 0 1 18-17a28 24 0 0 1 50-10a21 18 0 0 1 34 12a17 13 0 0 1 24 15z"/>`;
  });
}

function drawTree(x: number, y: number, isPoplar: boolean): string {
  const crown = isPoplar
    ? '<ellipse cy="-112" rx="25" ry="92" fill="#3E6B3C"/><ellipse cx="-7" cy="-120" rx="15" ry="74" fill="#5A8A47"/>'
    : `<g fill="#3F6E3E"><circle cx="24" cy="-56" r="32"/><circle cx="-24" cy="-54" r="30"/><circle cy="-82" r="36"/></g>
       <g fill="#5F9149"><circle cx="-10" cy="-90" r="23"/><circle cx="-30" cy="-60" r="19"/></g>`;
  return `<g transform="translate(${x} ${y}) scale(${y / 95})"><ellipse cx="22" rx="48" ry="6" opacity="0.16"/>
    ${drawRect(-4, -40, 8, 41, '#5B4634')}${crown}</g>`;
}

function drawFields(seed: number): string {
  const side = seed % 2 === 0 ? 1 : -1;
  const barn = `<g transform="translate(-1010 52)"><path d="M0 0v-62l26-34 44-20 44 20 26 34V0z" fill="#A5432F"/>
    <path d="M-5-58l30-39 45-21 45 21 30 39M46 0v-48h48V0L46-48M46 0l48-48" fill="none" stroke="#F3EBDD" stroke-width="5"/>
    <path d="M-58 0v-112a23 23 0 0 1 46 0V0z" fill="#C5CBD0"/>${drawRect(-28, -112, 16, 112, '#A9B1B8')}</g>`;
  const fence = repeatShape(14, (index) => {
    const y = 1300 / (16 - index);
    return drawRect(-2.05 * y, y * 0.8, y * 0.022, y * 0.2, '#6E5840');
  });
  return `<g transform="scale(${side} 1)">
    ${drawRect(-HALF_WIDTH, 0, HALF_WIDTH, BOTTOM, '#D3BC6A')}${drawRect(0, 0, HALF_WIDTH, BOTTOM, '#93B257')}
    ${repeatShape(12, (index) => drawStrip(-2.4 * 1.24 ** index, -2.6 * 1.24 ** index, '#C2A955'))}
    ${repeatShape(12, (index) => drawStrip(3.2 * 1.24 ** index, 3.5 * 1.24 ** index, '#7A9F49'))}
    ${drawStrip(-2.2, 2.9, 'url(#grass)')}${drawStrip(1.7, 2.5, '#C9B48F')}${drawStrip(2.03, 2.15, '#97A662')}
    ${repeatShape(46, (index) => drawTree((hashToUnit(index, seed) * 2 - 1) * HALF_WIDTH, 9 + index / 6, index % 4 === 0))}
    ${repeatShape(9, (index) => drawTree(2900 / (10.6 - index), 420 / (10.6 - index), true))}
    ${barn}${drawTree(-520, 78, false)}${drawTree(-760, 120, false)}${fence}
    <path d="M-165 68L-1470 605M-165 74L-1470 660" stroke="#6E5840" stroke-width="1.5"/></g>`;
}

function drawCanal(): string {
  const joints = repeatShape(12, (index) => {
    const y = 1500 / (14 - index);
    return `M${-1.16 * y * 0.93} ${y * 0.93}L${-WATER_SPREAD * y} ${y}H${WATER_SPREAD * y}L${1.16 * y * 0.93} ${y * 0.93}`;
  });
  return `${drawStrip(-1.16, 0, '#B3B0A4')}${drawStrip(0, 1.16, '#D0CCBF')}
    <path d="${joints}" fill="none" stroke="#96938A" stroke-width="2"/>
    ${drawStrip(-0.87, 0.87, '#7C8272')}${drawStrip(-WATER_SPREAD, WATER_SPREAD, 'url(#water)')}`;
}

/** Each ripple drifts and fades once per loop, so that any clip can follow any other. */
function drawRipples(phase: number): string {
  return repeatShape(110, (index) => {
    const isFoam = index < 60;
    const age = (phase + hashToUnit(index, 1)) % 1;
    const y = STRUCTURE_Y + hashToUnit(index, 2) ** 1.6 * (isFoam ? 36 : 430) + age * 7;
    const x = (hashToUnit(index, 3) * 2 - 1) * y * WATER_SPREAD * 0.84;
    const opacity = Math.sin(age * Math.PI) * (isFoam ? 0.75 : 0.26);
    return `<ellipse cx="${x}" cy="${y}" rx="${y * (0.04 + 0.06 * hashToUnit(index, 4))}" ry="${isFoam ? 4 : y / 170}" fill="#F2FAFC" fill-opacity="${opacity}"/>`;
  });
}

/** Draws the 16:9 picture that a camera at `position` sees. */
export function renderFrame({ scene, position, width, lighting = 'day', phase = 0 }: FrameOptions): Sharp {
  const { zenith, horizon, tint, tintOpacity } = lightings[lighting];
  const seed = scene.length;
  const viewWidth = 1280 / 2.2 ** position.zoom;
  const viewHeight = (viewWidth * 9) / 16;
  const [left, top] = [position.pan * 650 - viewWidth / 2, 80 - position.tilt * 130 - viewHeight / 2];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${(width * 9) / 16}" viewBox="${left} ${top} ${viewWidth} ${viewHeight}">
    ${drawGradient('sky', zenith, horizon)}${drawGradient('water', '#8FC0D2', '#17506B')}${drawGradient('grass', '#8BAC5C', '#5C8A3F')}
    ${drawRect(-HALF_WIDTH, -420, 2 * HALF_WIDTH, 421, 'url(#sky)')}${drawClouds(seed)}
    ${drawRidge(135, seed, '#9DB2C6')}${drawRidge(72, seed + 7, '#7F9AA0')}${drawRidge(26, seed + 13, '#6F9173')}
    ${drawFields(seed)}${drawCanal()}${drawStructure(scene)}${drawRipples(phase)}
    <g fill-opacity="${tintOpacity}">${drawRect(left, top, viewWidth, viewHeight, tint)}</g></svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}
