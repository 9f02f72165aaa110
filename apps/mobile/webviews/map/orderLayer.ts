import type { Position, Track } from '@headgate/domain';
import * as L from 'leaflet';
import { createElement, createIcon } from './dom';
import type { MapOrderPoint } from './protocol';

/** Beyond this many points, markers shrink to dots below `MIN_DETAIL_ZOOM`, so that they do not hide the track. */
const MAX_OVERVIEW_MARKER_COUNT = 12;
const MIN_DETAIL_ZOOM = 13;

function createMarker(
  position: L.LatLngExpression,
  html: HTMLElement,
  label: string,
  zIndexOffset = 0,
): L.Marker {
  html.setAttribute('role', 'img');
  html.setAttribute('aria-label', label);
  const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
  return L.marker(position, { icon, zIndexOffset, interactive: false, keyboard: false });
}

function createCircle(position: L.LatLngExpression, radius: number, className: string): L.Circle {
  return L.circle(position, { radius, className, interactive: false });
}

function createPointMarker(point: MapOrderPoint, pointNumber: number): L.Marker {
  const { name, isDone, isNameVisible } = point;
  const element = createElement('div', isDone ? 'order-point done' : 'order-point');
  element.append(isDone ? createIcon('check') : String(pointNumber));
  if (isNameVisible) element.append(createElement('span', 'site-name', name));
  return createMarker(point, element, `Point ${pointNumber}, ${name}${isDone ? ', checked in' : ''}`);
}

/** A work order's numbered points, their check-in circles, the track and the phone's own position. */
export class OrderLayer {
  ownPosition: Position | null = null;
  private points: MapOrderPoint[] = [];
  private readonly pointGroup = L.layerGroup();
  private readonly positionGroup = L.layerGroup();
  private readonly trackLine = L.polyline([], { className: 'track', interactive: false });
  private readonly gapLine = L.polyline([], { className: 'track-gap', interactive: false });

  constructor(private readonly map: L.Map) {
    map.addLayer(this.pointGroup).addLayer(this.positionGroup);
    map.on('zoomend', () => {
      const isCompact = this.points.length > MAX_OVERVIEW_MARKER_COUNT && map.getZoom() < MIN_DETAIL_ZOOM;
      map.getContainer().classList.toggle('compact-points', isCompact);
    });
  }

  /** Returns the extent of the points and the track, or null if the map shows no order. */
  getBounds(): L.LatLngBounds | null {
    return this.points.length > 0 ? L.latLngBounds(this.points).extend(this.trackLine.getBounds()) : null;
  }

  setPoints(points: MapOrderPoint[]): void {
    // The host resends unchanged points with each queued track point.
    if (JSON.stringify(points) === JSON.stringify(this.points)) return;
    this.points = points;
    this.pointGroup.clearLayers();
    points.forEach((point, index) => {
      if (point.radiusM) this.pointGroup.addLayer(createCircle(point, point.radiusM, 'check-in-circle'));
      this.pointGroup.addLayer(createPointMarker(point, index + 1));
    });
  }

  setTrack(segments: Track['segments']): void {
    const gaps = segments
      .slice(1)
      .map((segment, index) => [...(segments[index] ?? []).slice(-1), ...segment.slice(0, 1)]);
    this.gapLine.setLatLngs(gaps).addTo(this.map);
    this.trackLine.setLatLngs(segments).addTo(this.map);
  }

  setOwnPosition(position: Position | null): void {
    this.ownPosition = position;
    this.positionGroup.clearLayers();
    if (!position) return;
    this.positionGroup
      .addLayer(createCircle(position, position.accuracyM, 'accuracy-circle'))
      .addLayer(createMarker(position, createElement('div', 'own-position'), 'Your position', 1000));
  }
}
