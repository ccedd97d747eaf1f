import * as L from 'leaflet';
import {getMaxNativeZoom} from '../../domain/map/tileGrid';
import type {TileGrid} from '../../domain/map/tileGrid';
import {formatTileUrl} from '../../domain/map/tileSource';
import type {TileSourceId} from '../../domain/map/tileSource';

/** Maps positions in the view of `map` to the tile URLs of one source. */
export class TileUrlResolver {
  constructor(
    private readonly map: L.Map,
    private readonly grid: TileGrid,
    private readonly sourceId: TileSourceId,
    private readonly urlTemplate: string,
  ) {}

  /** `column` may lie on any copy of the world. */
  getUrl(column: number, row: number, mapZoom: number): string {
    const z = mapZoom + this.grid.zoomOffset;
    const x = L.Util.wrapNum(column, [0, 2 ** z]);
    return formatTileUrl(this.urlTemplate, {z, x, y: row});
  }

  getCenterUrl(): string {
    const {x, y} = this.getTileIndex(this.map.getPixelBounds().getCenter());
    return this.getUrl(x, y, this.getNativeZoom());
  }

  getVisibleUrls(): Set<string> {
    const pixelBounds = this.map.getPixelBounds();
    const first = this.getTileIndex(pixelBounds.getTopLeft());
    const last = this.getTileIndex(pixelBounds.getBottomRight());
    const urls = new Set<string>();
    for (let row = first.y; row <= last.y; row++) {
      for (let column = first.x; column <= last.x; column++) {
        urls.add(this.getUrl(column, row, this.getNativeZoom()));
      }
    }
    return urls;
  }

  private getTileIndex(worldPixel: L.Point): L.Point {
    const magnification = 2 ** (this.map.getZoom() - this.getNativeZoom());
    return worldPixel.divideBy(this.grid.tileSizePx * magnification).floor();
  }

  private getNativeZoom(): number {
    return Math.min(
      Math.round(this.map.getZoom()),
      getMaxNativeZoom(this.grid, this.sourceId),
    );
  }
}
