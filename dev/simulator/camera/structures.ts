import { drawRect, repeatShape } from './svg';

/** Where the structure meets the water on the camera's side. */
export const STRUCTURE_Y = 235;

const STEEL = '#2F3942';
const CONCRETE = '#C4C0B4';

function drawWingWalls(): string {
  const wall = `<path d="M160 ${STRUCTURE_Y + 4}V118h52l96 84v22l-112 15z" fill="${CONCRETE}"/>
    <path d="M160 118h52l96 84" fill="none" stroke="#E4E0D5" stroke-width="7"/>${drawRect(160, 222, 34, 17, '#8B8F80')}`;
  const gaugeMarks = repeatShape(10, (index) =>
    drawRect(170, 142 + index * 9.5, index % 2 ? 7 : 12, 3.5, index < 2 ? '#C8372D' : STEEL),
  );
  return `${wall}<g transform="scale(-1 1)">${wall}</g>${drawRect(170, 136, 17, 102, '#FBFAF5')}${gaugeMarks}
    <path d="M-192 ${STRUCTURE_Y}H192l44 70H-236z" fill="#0D3446" opacity="0.22"/>`;
}

function drawGate(centerX: number, width: number, liftHeight: number): string {
  const [left, leafTop] = [-width / 2, 142 - liftHeight];
  return `<g transform="translate(${centerX})">
    ${drawRect(left, 124, width, STRUCTURE_Y - 124, '#16303C')}${drawRect(left, 222, width, 14, '#BFE0EA')}
    ${drawRect(left, leafTop, width, 88, '#55636E')}
    ${repeatShape(4, (index) => drawRect(left, leafTop + index * 27, width, 6, '#3D4852'))}
    ${drawRect(-2.5, -40, 5, leafTop + 40, '#8B969E')}
    <path d="M${left} ${STRUCTURE_Y}V8H${-left}V${STRUCTURE_Y}" fill="none" stroke="${STEEL}" stroke-width="12"/>
    ${drawRect(-17, -20, 34, 24, '#2B6CA8')}${drawRect(15, -14, 20, 14, '#235888')}
    <ellipse cy="-30" rx="27" ry="6" fill="none" stroke="#C8372D" stroke-width="4.5"/></g>`;
}

function drawWalkway(): string {
  const posts = repeatShape(8, (index) => `M${index * 60 - 210} 106V56`);
  return `${drawRect(-218, 104, 436, 15, '#DAD6CA')}${drawRect(-218, 119, 436, 5, '#85847C')}
    <path d="M-210 56H210M-210 80H210${posts}" stroke="#E9B52F" stroke-width="4.5" stroke-linecap="round"/>`;
}

function drawWeir(): string {
  const streaks = repeatShape(26, (index) =>
    drawRect(index * 12.2 - 156, 180 + (index % 3) * 7, 4, 55 - (index % 3) * 7, '#EAF6F9'),
  );
  return `${drawRect(-162, 172, 324, STRUCTURE_Y - 171, '#A9D3E0')}${drawRect(-162, 168, 324, 9, '#5E9DB6')}${streaks}`;
}

const structures = {
  gate: drawGate(0, 308, 14) + drawWalkway(),
  headworks:
    repeatShape(3, (index) => drawGate((index - 1) * 104, 104, 12 + 16 * (index % 2))) + drawWalkway(),
  overflowWeir: drawWeir(),
};
export type SceneName = keyof typeof structures;
export const sceneNames = Object.keys(structures) as SceneName[];

export function drawStructure(scene: SceneName): string {
  return drawWingWalls() + structures[scene];
}
