import type { Coordinates } from '@headgate/domain';
import { DARK_TILE_FILTER, getCssVariables } from '@headgate/theme';
import * as L from 'leaflet';
import { connectToHost } from '../bridge';
import { createElement } from './dom';
import type { MapHostMessage, MapInsets, MapPageMessage } from './protocol';
import { MAX_ZOOM, SiteLayer } from './siteLayer';

const MAX_FIT_ZOOM = 15;
/** Extent of a site's label around its position; each further marker adds `MARKER_HEIGHT_PX` below. */
const labelMargins = { left: 28, top: 40, right: 104, bottom: 24 };
const MARKER_HEIGHT_PX = 40;

const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
const map = L.map('root', {
  center: [30, 0],
  zoom: 2,
  minZoom: 2,
  maxZoom: MAX_ZOOM,
  zoomControl: false,
  attributionControl: false,
  worldCopyJump: true,
  zoomAnimation: isAnimated,
  fadeAnimation: isAnimated,
});
const attribution = document.body.appendChild(createElement('div', 'attribution'));
const pinMarker = L.marker([0, 0], {
  icon: L.divIcon({ className: 'pin', iconSize: [22, 22] }),
  interactive: false,
  keyboard: false,
  zIndexOffset: 2000,
});
const postToHost = connectToHost<MapHostMessage, MapPageMessage>(handleMessage);
const siteLayer = new SiteLayer(map, postToHost);

let tileLayer: L.TileLayer | undefined;
let insets: MapInsets = { top: 0, bottom: 0 };
let pin: Coordinates | null = null;
let hasFittedContent = false;

function getPadding(markerCount: number): L.FitBoundsOptions {
  return {
    paddingTopLeft: [labelMargins.left, insets.top + labelMargins.top],
    paddingBottomRight: [
      labelMargins.right,
      insets.bottom + labelMargins.bottom + (markerCount - 1) * MARKER_HEIGHT_PX,
    ],
    animate: isAnimated && hasFittedContent,
  };
}

function fitContent(): void {
  const positions = pin ? [pin] : siteLayer.sites;
  if (positions.length === 0 || map.getSize().y === 0) return;
  map.fitBounds(L.latLngBounds(positions), { ...getPadding(1), maxZoom: MAX_FIT_ZOOM });
  hasFittedContent = true;
}

function handleMessage(message: MapHostMessage): void {
  switch (message.type) {
    case 'setBasemap': {
      const { scheme, tileUrl, metadata } = message;
      const variables = {
        ...getCssVariables(scheme),
        '--tileFilter': scheme === 'dark' ? DARK_TILE_FILTER : 'none',
      };
      for (const [name, value] of Object.entries(variables))
        document.documentElement.style.setProperty(name, value);
      attribution.textContent = metadata?.attribution ?? '';
      tileLayer?.remove();
      if (metadata && metadata.maxZoom !== null)
        tileLayer = L.tileLayer(tileUrl, { maxNativeZoom: metadata.maxZoom, maxZoom: MAX_ZOOM }).addTo(map);
      break;
    }
    case 'setSites':
      siteLayer.update(message.sites);
      break;
    case 'setViewport': {
      insets = message.insets;
      attribution.style.bottom = `${insets.bottom}px`;
      siteLayer.update(siteLayer.sites, message.selectedId);
      const site = siteLayer.findSelectedSite();
      if (site) map.panInside(site, getPadding(site.markers.length));
      break;
    }
    case 'setPin':
      pin = message.pin;
      if (pin) pinMarker.setLatLng(pin).addTo(map);
      else pinMarker.remove();
      if (pin && !map.getBounds().contains(pin)) map.panTo(pin, { animate: false });
      break;
    case 'fitContent':
      fitContent();
  }
  // Only the first content moves the view; live updates never do.
  if (!hasFittedContent) fitContent();
}

map.on('resize', () => !hasFittedContent && fitContent());
map.on('click', ({ latlng }) => postToHost({ type: 'mapPress', coordinates: latlng.wrap() }));
