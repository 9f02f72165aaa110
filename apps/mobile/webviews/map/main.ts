import type { Coordinates } from '@headgate/domain';
import { chartSeriesColors, DARK_TILE_FILTER, getCssVariables } from '@headgate/theme';
import * as L from 'leaflet';
import { connectToHost } from '../bridge';
import { createElement } from './dom';
import { OrderLayer } from './orderLayer';
import type { MapHostMessage, MapInsets, MapPageMessage } from './protocol';
import { MAX_ZOOM, SiteLayer } from './siteLayer';

const MAX_FIT_ZOOM = 15;
/** Extent of a site's label around its position; each further marker adds `MARKER_HEIGHT_PX` below. */
const labelMargins = { left: 28, top: 40, right: 104, bottom: 24 };
const MARKER_HEIGHT_PX = 40;
/** Shows a check-in circle at about a third of a phone's width. */
const ORDER_DETAIL_ZOOM = 16;
/** Keeps an order's points clear of the host's badge at the top and its buttons on the right. */
const orderPadding: L.FitBoundsOptions = { paddingTopLeft: [56, 48], paddingBottomRight: [72, 28] };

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
const orderLayer = new OrderLayer(map);

let tileLayer: L.TileLayer | undefined;
let insets: MapInsets = { top: 0, bottom: 0 };
let pin: Coordinates | null = null;
let hasFailedTiles = false;
let hasFittedContent = false;

function getPadding({ top, bottom }: MapInsets): L.FitBoundsOptions {
  return {
    paddingTopLeft: [labelMargins.left, insets.top + top],
    paddingBottomRight: [labelMargins.right, insets.bottom + bottom],
    animate: isAnimated && hasFittedContent,
  };
}

function revealSelection(): void {
  const site = siteLayer.findSelectedSite();
  const mapHeight = map.getSize().y;
  if (!site || mapHeight === 0) return;
  const siteMargins = {
    top: labelMargins.top,
    bottom: labelMargins.bottom + (site.markers.length - 1) * MARKER_HEIGHT_PX,
  };
  const markerOffset = site.markers.findIndex(({ id }) => id === siteLayer.selectedId) * MARKER_HEIGHT_PX;
  const markerMargins = {
    top: labelMargins.bottom - markerOffset,
    bottom: labelMargins.bottom + markerOffset,
  };
  const doesSiteFit = insets.top + siteMargins.top + siteMargins.bottom + insets.bottom <= mapHeight;
  map.panInside(site, getPadding(doesSiteFit ? siteMargins : markerMargins));
}

function fitContent(): void {
  const positions = pin ? [pin] : siteLayer.sites;
  const orderBounds = orderLayer.getBounds();
  if ((positions.length === 0 && !orderBounds) || map.getSize().y === 0) return;
  if (orderBounds) {
    // Whole zoom levels could leave half of the order's small map unused.
    map.options.zoomSnap = 0.25;
    map.fitBounds(orderBounds, { ...orderPadding, maxZoom: ORDER_DETAIL_ZOOM, animate: false });
  } else {
    map.fitBounds(L.latLngBounds(positions), { ...getPadding(labelMargins), maxZoom: MAX_FIT_ZOOM });
  }
  hasFittedContent = true;
}

function handleMessage(message: MapHostMessage): void {
  switch (message.type) {
    case 'setScheme': {
      const { scheme } = message;
      const variables = {
        ...getCssVariables(scheme),
        '--track': chartSeriesColors[scheme][2],
        '--tileFilter': scheme === 'dark' ? DARK_TILE_FILTER : 'none',
      };
      for (const [name, value] of Object.entries(variables))
        document.documentElement.style.setProperty(name, value);
      break;
    }
    case 'setBasemap': {
      const { tileUrl, metadata } = message;
      attribution.textContent = metadata?.attribution ?? '';
      tileLayer?.remove();
      if (metadata && metadata.maxZoom !== null) {
        tileLayer = L.tileLayer(tileUrl, { maxNativeZoom: metadata.maxZoom, maxZoom: MAX_ZOOM })
          .on('tileerror', () => (hasFailedTiles = true))
          .addTo(map);
      }
      break;
    }
    case 'retryTiles':
      if (hasFailedTiles) tileLayer?.redraw();
      hasFailedTiles = false;
      break;
    case 'setSites':
      siteLayer.update(message.sites);
      break;
    case 'setViewport':
      insets = message.insets;
      attribution.style.bottom = `${insets.bottom}px`;
      siteLayer.update(siteLayer.sites, message.selectedId);
      revealSelection();
      break;
    case 'setPin':
      pin = message.pin;
      if (pin) pinMarker.setLatLng(pin).addTo(map);
      else pinMarker.remove();
      if (pin && !map.getBounds().contains(pin)) map.panTo(pin, { animate: false });
      break;
    case 'setOrderPoints':
      orderLayer.setPoints(message.points);
      break;
    case 'setTrack':
      orderLayer.setTrack(message.segments);
      break;
    case 'setOwnPosition':
      orderLayer.setOwnPosition(message.position);
      break;
    case 'showOwnPosition':
      if (orderLayer.ownPosition)
        map.setView(orderLayer.ownPosition, ORDER_DETAIL_ZOOM, { animate: isAnimated });
      break;
    case 'fitContent':
      fitContent();
  }
  // Only the first content moves the view; live updates never do.
  if (!hasFittedContent) fitContent();
}

map.on('resize', ({ oldSize, newSize }) => {
  const hasWidthChanged = oldSize.x > 0 && oldSize.x !== newSize.x;
  if (!hasFittedContent || (hasWidthChanged && orderLayer.getBounds())) fitContent();
  else revealSelection();
});
map.on('click', ({ latlng }) => postToHost({ type: 'mapPress', coordinates: latlng.wrap() }));
