import type {LatLon} from '../domain/coordinates/types';

/** Each method rejects if no installed app can handle the request. */
export interface LinkingService {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the device-wide location switch, or the nearest reachable page. */
  openLocationSettings(): Promise<void>;
  openMapApp(point: LatLon, label: string): Promise<void>;
}
