import { GATE_ICON_PATHS } from '@headgate/theme';
import {
  Check,
  createElement as createSvgElement,
  type IconNode,
  TriangleAlert,
  Waves,
  WifiOff,
} from 'lucide';
import type { MapMarker } from './protocol';

type IconName = MapMarker['icon'] | 'check';

const iconNodes: Record<IconName, IconNode> = {
  check: Check,
  waves: Waves,
  alert: TriangleAlert,
  offline: WifiOff,
  gate: GATE_ICON_PATHS.map((pathData) => ['path', { d: pathData }]),
};

/** `text` is set as text content, so names are never interpreted as HTML. */
export function createElement(tagName: string, className: string, text = ''): HTMLElement {
  return Object.assign(document.createElement(tagName), { className, textContent: text });
}

export function createButton(className: string, onPress: () => void): HTMLElement {
  const button = createElement('button', className);
  button.addEventListener('click', (event) => {
    event.stopPropagation();
    onPress();
  });
  return button;
}

export function createIcon(name: IconName): SVGElement {
  return createSvgElement(iconNodes[name], {
    width: 15,
    height: 15,
    'stroke-width': 2.3,
    'aria-hidden': 'true',
  });
}
