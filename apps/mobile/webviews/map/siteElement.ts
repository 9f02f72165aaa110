import { createButton, createElement, createIcon } from './dom';
import type { MapPageMessage, MapSite } from './protocol';

export interface SiteElement {
  element: HTMLElement;
  /** Updates in place, so that a live value arriving during a tap does not cancel the tap. */
  update: (site: MapSite, selectedId: string | null) => void;
}

export function createSiteElement(
  { id, markers }: MapSite,
  postToHost: (message: MapPageMessage) => void,
): SiteElement {
  const nameButton = createButton('site-name', () => postToHost({ type: 'namePress', id }));
  const markerParts = markers.map((marker) => {
    const button = createButton('marker', () => postToHost({ type: 'markerPress', id: marker.id }));
    const icon = button.appendChild(createElement('span', 'marker-icon'));
    return { button, icon, text: button.appendChild(document.createTextNode('')) };
  });
  const element = createElement('div', 'site');
  element.append(nameButton, ...markerParts.map(({ button }) => button));

  return {
    element,
    update(site, selectedId) {
      if (nameButton.textContent !== site.name) nameButton.textContent = site.name;
      markerParts.forEach(({ button, icon, text }, index) => {
        const marker = site.markers[index];
        if (!marker) return;
        if (button.dataset.icon !== marker.icon) icon.replaceChildren(createIcon(marker.icon));
        Object.assign(button.dataset, { icon: marker.icon, tone: marker.tone });
        button.setAttribute('aria-label', marker.label);
        button.setAttribute('aria-pressed', String(marker.id === selectedId));
        text.data = marker.text;
      });
    },
  };
}
