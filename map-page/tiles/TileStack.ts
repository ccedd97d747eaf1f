import type * as L from 'leaflet';
import {
  isSwissViewport,
  MAP_LAYERS,
  selectMapLayer,
} from '../../domain/map/mapLayer';
import type {MapLayer} from '../../domain/map/mapLayer';
import type {MapScene, MapStatus} from '../../domain/map/messages';
import type {RetryTrigger} from '../../domain/map/sourceFailure';
import type {TileSourceId} from '../../domain/map/tileSource';
import {getTileProgress} from '../../domain/map/tileState';
import {getViewport} from '../leafletMap';
import {TileSource} from './TileSource';
import type {TileContext} from './TileSource';

const Z_INDEXES = {previousLayer: 1, selectedLayer: 2, trails: 3};

/** Stacks the selected base layer, the one that it replaces, and the trails. */
export class TileStack {
  private readonly map: L.Map;
  private readonly sources: Record<TileSourceId, TileSource>;

  constructor(context: TileContext, failures?: MapStatus['failures']) {
    this.map = context.map;
    this.sources = {
      swiss: new TileSource('swiss', context, failures?.swiss),
      trails: new TileSource('trails', context, failures?.trails),
      osm: new TileSource('osm', context, failures?.osm),
    };
  }

  updateLayers({isOnline, showTrails}: MapScene): void {
    const {swiss, trails, osm} = this.sources;
    Object.values(this.sources).forEach(source => source.evaluateResponses());

    const isSwissPreferred = isSwissViewport(getViewport(this.map));
    if (!isSwissPreferred && !swiss.breaker.failure) {
      // Parts of the bounding box have no coverage. Requiring a probe on
      // re-entry avoids a switch to the Swiss map and straight back.
      swiss.breaker.recordFailure('no-coverage', null);
    }

    const layer = this.selectLayer();
    const hasTrails = layer === 'swiss' && showTrails;
    const [selected, previous] =
      layer === 'swiss' ? [swiss, osm] : [osm, swiss];
    previous.layer.setZIndex(Z_INDEXES.previousLayer);
    selected.layer.setZIndex(Z_INDEXES.selectedLayer).addTo(this.map);
    if (hasTrails) {
      trails.layer.setZIndex(Z_INDEXES.trails).addTo(this.map);
    } else {
      trails.layer.remove();
    }

    swiss.updateRequests(isOnline && isSwissPreferred);
    osm.updateRequests(isOnline && layer === 'osm');
    trails.updateRequests(isOnline && hasTrails);

    if (isFullyLoaded(selected) || !previous.layer.hasLoadedTile()) {
      previous.layer.remove();
    }
  }

  retryFailures(trigger: RetryTrigger): void {
    Object.values(this.sources).forEach(source =>
      source.retryFailures(trigger),
    );
  }

  getStatus(): Omit<MapStatus, 'viewport' | 'isFollowing'> {
    const {swiss, trails, osm} = this.sources;
    const selectedLayer = this.selectLayer();
    return {
      layer: selectedLayer,
      attributedLayers: MAP_LAYERS.filter(
        layer =>
          layer === selectedLayer || this.sources[layer].layer.hasLoadedTile(),
      ),
      progress: getTileProgress(
        [swiss, trails, osm].flatMap(source => source.getRequestedTileStates()),
      ),
      failures: {
        swiss: swiss.breaker.failure,
        trails: trails.breaker.failure,
        osm: osm.breaker.failure,
      },
    };
  }

  private selectLayer(): MapLayer {
    return selectMapLayer(getViewport(this.map), {
      hasSwissTiles: this.sources.swiss.breaker.failure === null,
    });
  }
}

function isFullyLoaded(source: TileSource): boolean {
  const states = source.getRequestedTileStates();
  return states.length > 0 && getTileProgress(states) === 'complete';
}
