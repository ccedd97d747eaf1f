import * as L from 'leaflet';
import type {Coordinate, LatLon} from '../domain/coordinates/types';
import {isInMercatorRange, unwrapLongitude} from '../domain/map/mercator';
import type {MapMarker, MapScene} from '../domain/map/messages';
import {createMarkerIcon, createOwnPositionIcon, createPinIcon} from './icons';
import {convertToLatLng} from './leafletMap';

/** A tap selects the nearest marker within this distance. */
const TAP_RADIUS_PX = 28;
const PIN_Z_INDEX_OFFSET = 10_000;

/** Draws the markers, the second point and the user's own position. */
export class Overlays {
  private readonly markerGroup = L.layerGroup();
  private readonly secondPointGroup = L.layerGroup();
  private readonly ownPositionGroup = L.layerGroup();
  private scene: MapScene | undefined;

  constructor(
    private readonly map: L.Map,
    private readonly onMarkerPress: (index: number) => void,
  ) {
    this.markerGroup.addTo(map);
    this.secondPointGroup.addTo(map);
    this.ownPositionGroup.addTo(map);
    map.on('click', event => this.pressNearestMarker(event.layerPoint));
    map.on('moveend', () => this.moveToVisibleWorldCopy());
  }

  renderScene(scene: MapScene): void {
    const previousScene = this.scene;
    this.scene = scene;
    if (
      scene.markers !== previousScene?.markers ||
      scene.selectedIndex !== previousScene.selectedIndex
    ) {
      this.renderMarkers(scene.markers, scene.selectedIndex);
    }
    if (scene.secondPoint !== previousScene?.secondPoint) {
      this.renderSecondPoint(scene.secondPoint);
    }
    if (scene.ownPosition !== previousScene?.ownPosition) {
      this.renderOwnPosition(scene.ownPosition);
    }
  }

  private renderMarkers(
    markers: readonly MapMarker[],
    selectedIndex: number,
  ): void {
    this.markerGroup.clearLayers();
    // Among several markers, the pin's label would cover its neighbours.
    const pinLabel = markers.length === 1 ? markers[0].label : undefined;
    markers.forEach(({point, label, isDot}, index) => {
      if (!isInMercatorRange(point)) {
        return;
      }
      const options =
        index === selectedIndex
          ? {
              icon: createPinIcon('main-pin', pinLabel),
              zIndexOffset: PIN_Z_INDEX_OFFSET,
            }
          : {
              icon: createMarkerIcon(isDot ? undefined : label),
              interactive: Boolean(label),
            };
      this.createMarker(point, options)
        .on('click', () => this.onMarkerPress(index))
        .addTo(this.markerGroup);
    });
  }

  private renderSecondPoint(secondPoint: MapMarker | null): void {
    this.secondPointGroup.clearLayers();
    if (secondPoint) {
      this.createMarker(secondPoint.point, {
        icon: createPinIcon('second-pin', secondPoint.label),
        zIndexOffset: PIN_Z_INDEX_OFFSET,
      }).addTo(this.secondPointGroup);
    }
  }

  private renderOwnPosition(position: Coordinate | null): void {
    this.ownPositionGroup.clearLayers();
    if (!position || !isInMercatorRange(position)) {
      return;
    }
    this.createMarker(position, {icon: createOwnPositionIcon()}).addTo(
      this.ownPositionGroup,
    );
    if (position.accuracyM !== null) {
      L.circle(this.locatePoint(position), {
        radius: position.accuracyM,
        className: 'accuracy-circle',
        interactive: false,
      }).addTo(this.ownPositionGroup);
    }
  }

  private createMarker(point: LatLon, options: L.MarkerOptions): L.Marker {
    return L.marker(this.locatePoint(point), {
      interactive: false,
      keyboard: false,
      ...options,
    });
  }

  private locatePoint(point: LatLon): L.LatLng {
    return convertToLatLng(point, this.map.getCenter().lng);
  }

  /** Dots are smaller than a finger and can overlap, so distance decides. */
  private pressNearestMarker(tapPoint: L.Point): void {
    const distancesPx = (this.scene?.markers ?? []).map(({point}) =>
      this.map.latLngToLayerPoint(this.locatePoint(point)).distanceTo(tapPoint),
    );
    const minDistancePx = Math.min(...distancesPx);
    if (minDistancePx <= TAP_RADIUS_PX) {
      this.onMarkerPress(distancesPx.indexOf(minDistancePx));
    }
  }

  /** Tiles repeat east and west of the antimeridian, but overlays do not. */
  private moveToVisibleWorldCopy(): void {
    const centerLon = this.map.getCenter().lng;
    this.map.eachLayer(layer => {
      if (layer instanceof L.Marker || layer instanceof L.Circle) {
        const {lat, lng} = layer.getLatLng();
        const visibleLon = unwrapLongitude(lng, centerLon);
        if (visibleLon !== lng) {
          layer.setLatLng([lat, visibleLon]);
        }
      }
    });
  }
}
