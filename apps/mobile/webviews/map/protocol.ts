import type { Coordinates, Position, TileMetadata, Track } from '@headgate/domain';
import type { ColorScheme, Tone } from '@headgate/theme';

export interface MapMarker {
  /** Id of the station or gate. */
  id: string;
  icon: 'waves' | 'alert' | 'offline' | 'gate';
  tone: Tone;
  text: string;
  /** Accessible name. */
  label: string;
}

/** A station's position, with its own marker and those of its gates stacked under the name. */
export interface MapSite extends Coordinates {
  id: string;
  name: string;
  markers: MapMarker[];
}

/** A point of a work order; its number is its position in the list. */
export interface MapOrderPoint extends Coordinates {
  name: string;
  isNameVisible: boolean;
  isDone: boolean;
  /** Radius of the check-in circle; null draws none. */
  radiusM: number | null;
}

/** Heights that the host covers with its own controls. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export type MapHostMessage =
  | { type: 'setScheme'; scheme: ColorScheme }
  | { type: 'setBasemap'; tileUrl: string; metadata: TileMetadata | undefined }
  | { type: 'retryTiles' }
  | { type: 'setSites'; sites: MapSite[] }
  | { type: 'setViewport'; insets: MapInsets; selectedId: string | null }
  | { type: 'setPin'; pin: Coordinates | null }
  | { type: 'setOrderPoints'; points: MapOrderPoint[] }
  | { type: 'setTrack'; segments: Track['segments'] }
  | { type: 'setOwnPosition'; position: Position | null }
  | { type: 'showOwnPosition' }
  | { type: 'fitContent' };

export type MapPageMessage =
  | { type: 'markerPress'; id: string }
  | { type: 'namePress'; id: string }
  | { type: 'mapPress'; coordinates: Coordinates };
