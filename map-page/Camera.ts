import * as L from 'leaflet';
import type {LatLon} from '../domain/coordinates/types';
import {isInMercatorRange} from '../domain/map/mercator';
import type {MapScene, MapStatus} from '../domain/map/messages';
import {INITIAL_ZOOM} from '../domain/map/tileGrid';
import {convertToLatLng, isMotionReduced} from './leafletMap';

const MAX_PIN_HEIGHT_RATIO = 0.85;

/** Keeps the scene's markers in view until the user moves the map. */
export class Camera {
  isFollowing: boolean;
  private isZooming = false;
  private pendingZoomDelta = 0;
  private pressedLatLng: L.LatLng | null = null;

  constructor(
    private readonly map: L.Map,
    private scene: MapScene,
    previousStatus: MapStatus | null,
  ) {
    this.isFollowing = previousStatus?.isFollowing ?? true;
    if (previousStatus && !previousStatus.isFollowing) {
      const {center, zoom} = previousStatus.viewport;
      map.setView([center.lat, center.lon], zoom);
    } else {
      this.showMarkers(previousStatus?.viewport.zoom ?? INITIAL_ZOOM);
    }
    this.addListeners();
  }

  updateScene(scene: MapScene): void {
    const previousScene = this.scene;
    this.scene = scene;
    if (
      scene.markers !== previousScene.markers ||
      scene.padding !== previousScene.padding
    ) {
      this.followMarkers();
    }
    if (scene.selectedIndex !== previousScene.selectedIndex) {
      this.revealPoint(scene.markers[scene.selectedIndex].point);
    }
  }

  startFollowing(): void {
    this.isFollowing = true;
    this.followMarkers();
  }

  stopFollowing(): void {
    this.isFollowing = false;
  }

  /** The app's sheet grows after a long press; the map moves only if it would cover `latLng`. */
  keepPressedPointInView(latLng: L.LatLng): void {
    this.stopFollowing();
    this.pressedLatLng = latLng;
  }

  showPoints(points: readonly LatLon[]): void {
    this.stopFollowing();
    this.runAfterZoom(() =>
      this.map.fitBounds(getBounds(points), this.getMoveOptions()),
    );
  }

  /** Steps that arrive during a zoom animation add up to one further zoom. */
  changeZoom(delta: number): void {
    this.pendingZoomDelta += delta;
    this.runAfterZoom(() => this.applyPendingZoom());
  }

  private applyPendingZoom(): void {
    if (this.pendingZoomDelta === 0) {
      return;
    }
    const zoom = this.map.getZoom() + this.pendingZoomDelta;
    this.pendingZoomDelta = 0;
    if (this.isFollowing && isSinglePoint(this.getMarkerBounds())) {
      this.showMarkers(zoom);
    } else {
      this.stopFollowing();
      this.map.setZoom(zoom);
    }
  }

  private followMarkers(): void {
    this.runAfterZoom(() => {
      if (this.isFollowing) {
        this.showMarkers(this.map.getZoom());
      }
    });
  }

  /** Centres a single marker at `singlePointZoom`, or fits several. */
  private showMarkers(singlePointZoom: number): void {
    const bounds = this.getMarkerBounds();
    const options = this.getMoveOptions();
    if (isSinglePoint(bounds)) {
      const zoom = Math.min(singlePointZoom, this.map.getMaxZoom());
      this.map.setView(
        this.getCenterForPin(bounds.getCenter(), zoom),
        zoom,
        options,
      );
    } else {
      this.map.fitBounds(bounds, options);
    }
  }

  /** `pin` itself, unless the banners on a small screen reach down to the centre. */
  private getCenterForPin(pin: L.LatLng, zoom: number): L.LatLng {
    const height = this.map.getSize().y;
    const pinY = Math.min(
      this.scene.padding.top,
      height * MAX_PIN_HEIGHT_RATIO,
    );
    const offsetY = Math.max(0, pinY - height / 2);
    return this.map.unproject(
      this.map.project(pin, zoom).subtract([0, offsetY]),
      zoom,
    );
  }

  private handleResize(): void {
    const {map, pressedLatLng} = this;
    const previousBounds = map.getBounds();
    map.invalidateSize({pan: this.isFollowing});
    if (this.isFollowing) {
      this.followMarkers();
    } else if (pressedLatLng && previousBounds.contains(pressedLatLng)) {
      map.panInside(pressedLatLng, {
        paddingBottomRight: [0, this.scene.padding.bottom],
      });
    }
  }

  private revealPoint(point: LatLon): void {
    if (isInMercatorRange(point)) {
      const latLng = convertToLatLng(point, this.map.getCenter().lng);
      this.runAfterZoom(() =>
        this.map.panInside(latLng, this.getMoveOptions()),
      );
    }
  }

  /** Leaflet ignores or misplaces a move that starts during a zoom animation. */
  private runAfterZoom(moveMap: () => void): void {
    if (this.isZooming) {
      this.map.once('zoomend', moveMap);
    } else {
      moveMap();
    }
  }

  private getMarkerBounds(): L.LatLngBounds {
    return getBounds(this.scene.markers.map(marker => marker.point));
  }

  private getMoveOptions(): L.FitBoundsOptions {
    const {top, right, bottom, left} = this.scene.padding;
    return {
      // Leaflet needs room to remain between the top and bottom padding.
      paddingTopLeft: [left, Math.min(top, this.map.getSize().y / 2)],
      paddingBottomRight: [right, bottom],
      // With `undefined`, Leaflet animates only moves shorter than the viewport.
      animate: isMotionReduced() ? false : undefined,
    };
  }

  private addListeners(): void {
    const {map} = this;
    const unloadController = new AbortController();
    const options = {capture: true, signal: unloadController.signal};
    map.on('unload', () => unloadController.abort());
    map.on('zoomstart zoomend', event => {
      this.isZooming = event.type === 'zoomstart';
    });
    map.on('dragstart dblclick keydown', () => this.stopFollowing());
    window.addEventListener('wheel', () => this.stopFollowing(), options);
    window.addEventListener(
      'touchstart',
      event => {
        if (event.touches.length > 1) {
          this.stopFollowing();
        }
      },
      options,
    );
    window.addEventListener('resize', () => this.handleResize(), options);
  }
}

/** Bounds of the `points` in Mercator range; they may span the antimeridian. */
function getBounds(points: readonly LatLon[]): L.LatLngBounds {
  const visiblePoints = points.filter(isInMercatorRange);
  return L.latLngBounds(
    visiblePoints.map(point => convertToLatLng(point, visiblePoints[0].lon)),
  );
}

function isSinglePoint(bounds: L.LatLngBounds): boolean {
  return bounds.getSouthWest().equals(bounds.getNorthEast());
}
