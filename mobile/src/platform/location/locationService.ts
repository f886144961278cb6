export interface Coordinates {
  lat: number;
  lng: number;
}

interface Position extends Coordinates {
  accuracyM: number | null;
}

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'foreground' | 'always';
  /** Whether the operating system still offers its prompt for the next permission level. */
  canAskAgain: boolean;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface GeofenceRegion extends Coordinates {
  id: string;
  radiusM: number;
}

export type GeofenceState = 'inside' | 'outside';

/** Also sent at every registration and process start, so it need not be a transition. */
export interface GeofenceReport {
  regionId: string;
  state: GeofenceState;
}

export interface LocationService {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the operating system's prompt. `always` needs `foreground` first. */
  requestPermission(level: 'foreground' | 'always'): Promise<LocationAccess>;
  /** Never prompts. Rejects without permission, or when no fix arrives in time. */
  getCurrentPosition(): Promise<Position>;
  /** Replaces every monitored region. An empty list stops monitoring. */
  setGeofenceRegions(regions: GeofenceRegion[]): Promise<void>;
  /** Must be called while the entry module evaluates, since a background launch mounts no view. */
  setGeofenceHandler(handleReport: (report: GeofenceReport) => Promise<void>): void;
  /** Opens the page of the phone's settings that changes location access. */
  openSettings(): Promise<void>;
}

export function hasLocationPermission({ permission }: LocationAccess): boolean {
  return permission === 'foreground' || permission === 'always';
}
