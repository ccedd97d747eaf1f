import type * as L from 'leaflet';
import {isInMercatorRange} from '../domain/map/mercator';
import type {MapCommand, MapScene, MapStatus} from '../domain/map/messages';
import {TILE_GRIDS} from '../domain/map/tileGrid';
import type {TileConfig} from '../services/TileConfig';
import {sendToApp} from './bridge';
import {Camera} from './Camera';
import {convertToLatLon, createLeafletMap, getViewport} from './leafletMap';
import {Overlays} from './Overlays';
import {TileStack} from './tiles/TileStack';

/** One Leaflet map at one resolution, with its camera, tiles and overlays. */
export class MapView {
  private readonly map: L.Map;
  private readonly camera: Camera;
  private readonly tileStack: TileStack;
  private readonly overlays: Overlays;
  private reportedStatusJson = '';

  constructor(
    private readonly tileConfig: TileConfig,
    private scene: MapScene,
    previousStatus: MapStatus | null,
  ) {
    const grid = TILE_GRIDS[scene.resolution];
    this.map = createLeafletMap(grid);
    this.camera = new Camera(this.map, scene, previousStatus);
    this.overlays = new Overlays(this.map, index =>
      sendToApp({type: 'marker-press', index}),
    );
    this.tileStack = new TileStack(
      {map: this.map, grid, tileConfig, onChange: () => this.updateTiles()},
      previousStatus?.failures,
    );
    this.map.on('moveend', () => this.updateTiles());
    this.map.on('contextmenu', event => this.handleLongPress(event.latlng));
    this.renderScene();
  }

  /**
   * Returns the view that shows the changed scene. A change of resolution
   * replaces this view, because a Leaflet map's projection is immutable.
   */
  applyChanges(changes: Partial<MapScene>): MapView {
    const previousScene = this.scene;
    this.scene = {...previousScene, ...changes};
    if (this.scene.isOnline && !previousScene.isOnline) {
      this.tileStack.retryFailures('reconnection');
    }
    if (this.scene.resolution !== previousScene.resolution) {
      const status = this.getStatus();
      this.map.off('moveend').remove();
      return new MapView(this.tileConfig, this.scene, status);
    }
    this.camera.updateScene(this.scene);
    this.renderScene();
    return this;
  }

  runCommand(command: MapCommand): void {
    switch (command.type) {
      case 'zoom':
        this.camera.changeZoom(command.delta);
        break;
      case 'recenter':
        this.camera.startFollowing();
        break;
      case 'fit-points':
        this.camera.showPoints(command.points);
        break;
      case 'retry':
        this.tileStack.retryFailures('user');
        this.updateTiles();
        break;
    }
  }

  private renderScene(): void {
    document.body.classList.toggle('dark', this.scene.isDark);
    this.overlays.renderScene(this.scene);
    this.updateTiles();
  }

  private updateTiles(): void {
    // The zoom is fractional during a pinch, whose intermediate views need no tiles.
    if (Number.isInteger(this.map.getZoom())) {
      this.tileStack.updateLayers(this.scene);
      this.reportStatus();
    }
  }

  private reportStatus(): void {
    const status = this.getStatus();
    const statusJson = JSON.stringify(status);
    if (statusJson !== this.reportedStatusJson) {
      this.reportedStatusJson = statusJson;
      sendToApp({type: 'status', status});
    }
  }

  private getStatus(): MapStatus {
    return {
      viewport: getViewport(this.map),
      isFollowing: this.camera.isFollowing,
      ...this.tileStack.getStatus(),
    };
  }

  private handleLongPress(latLng: L.LatLng): void {
    const point = convertToLatLon(latLng);
    if (isInMercatorRange(point)) {
      this.camera.keepPressedPointInView(latLng);
      sendToApp({type: 'long-press', point});
    }
  }
}
