import type { Tone } from '@headgate/theme';
import * as L from 'leaflet';
import Supercluster from 'supercluster';
import { createButton, createElement, createIcon } from './dom';
import type { MapPageMessage, MapSite } from './protocol';
import { createSiteElement } from './siteElement';

export const MAX_ZOOM = 19;
/** About the size of a site's label, so that sites cluster before they overlap. */
const CLUSTER_RADIUS_PX = 104;
const tonesBySeverity: Tone[] = ['success', 'primary', 'neutral', 'warning', 'danger'];

interface SiteProperties {
  site: MapSite;
}

interface RenderedMarker {
  marker: L.Marker;
  update?: (sites: MapSite[]) => void;
}

/** Clusters the sites and keeps DOM elements only for those in view. */
export class SiteLayer {
  sites: MapSite[] = [];
  selectedId: string | null = null;
  private renderedMarkers = new Map<string, RenderedMarker>();
  private index = this.buildIndex();

  constructor(
    private readonly map: L.Map,
    private readonly postToHost: (message: MapPageMessage) => void,
  ) {
    map.on('moveend', () => this.renderMarkers());
  }

  findSelectedSite(): MapSite | undefined {
    return this.sites.find(({ markers }) => markers.some(({ id }) => id === this.selectedId));
  }

  update(sites: MapSite[], selectedId = this.selectedId): void {
    this.sites = sites;
    this.selectedId = selectedId;
    this.index = this.buildIndex();
    this.renderMarkers();
  }

  private buildIndex(): Supercluster<SiteProperties, { severity: number }> {
    return new Supercluster<SiteProperties, { severity: number }>({
      radius: CLUSTER_RADIUS_PX,
      extent: 256,
      maxZoom: MAX_ZOOM,
      map: ({ site }) => ({
        severity: Math.max(0, ...site.markers.map(({ tone }) => tonesBySeverity.indexOf(tone))),
      }),
      reduce: (cluster, { severity }) => void (cluster.severity = Math.max(cluster.severity, severity)),
    }).load(
      this.sites.map((site) => ({
        type: 'Feature',
        properties: { site },
        geometry: { type: 'Point', coordinates: [site.lng, site.lat] },
      })),
    );
  }

  private addMarker(position: L.LatLng, html: HTMLElement): L.Marker {
    return L.marker(position, {
      icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
      keyboard: false,
    }).addTo(this.map);
  }

  private addSiteMarker(position: L.LatLng, sites: MapSite[]): RenderedMarker {
    const siteElements = sites.map((site) => createSiteElement(site, this.postToHost));
    const container = createElement('div', 'sites');
    container.append(...siteElements.map(({ element }) => element));
    return {
      marker: this.addMarker(position, container),
      update: (newSites) =>
        newSites.forEach((site, index) => siteElements[index]?.update(site, this.selectedId)),
    };
  }

  private addClusterMarker(
    position: L.LatLng,
    siteCount: number,
    tone: Tone | undefined,
    expansionZoom: number,
  ): RenderedMarker {
    const button = createButton('cluster', () =>
      this.map.setView(position, Math.min(expansionZoom, MAX_ZOOM)),
    );
    const needsAttention = tone === 'danger' || tone === 'warning' || tone === 'neutral';
    button.dataset.tone = tone;
    button.setAttribute(
      'aria-label',
      `${siteCount} stations${needsAttention ? ', some need attention' : ''}. Zoom in`,
    );
    if (needsAttention) button.append(createIcon(tone === 'neutral' ? 'offline' : 'alert'));
    button.append(String(siteCount));
    return { marker: this.addMarker(position, button) };
  }

  private renderMarkers(): void {
    const previousMarkers = this.renderedMarkers;
    const renderedSites = new Set<MapSite>();
    this.renderedMarkers = new Map();
    const retainMarker = (key: string, addMarker: () => RenderedMarker): RenderedMarker => {
      const rendered = previousMarkers.get(key) ?? addMarker();
      previousMarkers.delete(key);
      this.renderedMarkers.set(key, rendered);
      return rendered;
    };
    const renderSites = (position: L.LatLng, sites: MapSite[], zIndexOffset = 0): void => {
      const key = [
        position.toString(),
        ...sites.flatMap((site) => [site, ...site.markers].map(({ id }) => id)),
      ].join();
      const { marker, update } = retainMarker(key, () => this.addSiteMarker(position, sites));
      marker.setZIndexOffset(zIndexOffset);
      update?.(sites);
      sites.forEach((site) => renderedSites.add(site));
    };

    const bounds = this.map.getBounds().pad(0.4);
    const zoom = Math.floor(this.map.getZoom());
    for (const { geometry, properties } of this.index.getClusters(
      [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      zoom,
    )) {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const position = L.latLng(lat, lng);
      if (!('cluster' in properties)) {
        renderSites(position, [properties.site]);
      } else if (zoom === MAX_ZOOM) {
        // Sites on one structure never separate, so they are stacked.
        renderSites(
          position,
          this.index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.site),
        );
      } else {
        const { point_count: siteCount, severity, cluster_id: clusterId } = properties;
        retainMarker([position.toString(), siteCount, severity].join(), () =>
          this.addClusterMarker(
            position,
            siteCount,
            tonesBySeverity[severity],
            this.index.getClusterExpansionZoom(clusterId),
          ),
        );
      }
    }
    const selectedSite = this.findSelectedSite();
    // The selected site is drawn above the cluster that contains it.
    if (selectedSite && !renderedSites.has(selectedSite))
      renderSites(L.latLng(selectedSite), [selectedSite], 1000);
    previousMarkers.forEach(({ marker }) => marker.remove());
  }
}
