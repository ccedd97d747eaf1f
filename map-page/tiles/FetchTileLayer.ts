import * as L from 'leaflet';
import {TILE_IMAGE_SIZE_PX} from '../../domain/map/tileSource';
import type {TileOutcome, TileState} from '../../domain/map/tileState';
import type {TileRequest} from './loadTileImage';

interface Tile {
  url: string;
  image: HTMLImageElement;
  state: TileState;
  /** Non-null while a request is in flight. */
  abortController: AbortController | null;
  /** Until this is called, Leaflet keeps the tiles of the previous zoom in view. */
  showImage(): void;
}

interface TileLoader {
  getTileUrl(coords: L.Coords): string;
  loadTile(request: TileRequest): Promise<TileOutcome>;
  /** Called after tiles were created or a request has settled. */
  onChange(): void;
}

/** A grid of tile images whose owner decides which of them are requested. */
export class FetchTileLayer extends L.GridLayer {
  private readonly tilesByElement = new Map<HTMLElement, Tile>();
  private changeTimeoutId: number | undefined;

  constructor(
    private readonly loader: TileLoader,
    options: L.GridLayerOptions,
  ) {
    super({...options, updateWhenIdle: false, updateWhenZooming: false});
    this.on('tileunload', event => this.deleteTile(event.tile));
    this.on('remove', () => window.clearTimeout(this.changeTimeoutId));
  }

  getTileStates(urls: ReadonlySet<string>): TileState[] {
    return [...this.tilesByElement.values()]
      .filter(tile => urls.has(tile.url))
      .map(tile => tile.state);
  }

  hasLoadedTile(): boolean {
    return [...this.tilesByElement.values()].some(
      tile => tile.state === 'loaded',
    );
  }

  /** Requests the pending tiles among `urls` and aborts every other request. */
  requestOnly(urls: ReadonlySet<string>): void {
    for (const tile of this.tilesByElement.values()) {
      if (!urls.has(tile.url)) {
        abortRequest(tile);
      } else if (tile.state === 'pending' && !tile.abortController) {
        this.requestTile(tile);
      }
    }
  }

  resetFailedTiles(): void {
    for (const tile of this.tilesByElement.values()) {
      if (tile.state !== 'loaded') {
        tile.state = 'pending';
      }
    }
  }

  protected createTile(coords: L.Coords, done: L.DoneCallback): HTMLElement {
    const url = this.loader.getTileUrl(coords);
    const element = L.DomUtil.create('div');
    const image = L.DomUtil.create('img', 'tile-image', element);
    image.alt = '';
    // Layout would round a width of 256/3 px and leave gaps; a transform is exact.
    image.style.transform = `scale(${this.getTileSize().x / TILE_IMAGE_SIZE_PX})`;
    // `src` becomes a blob URL, which does not identify the tile.
    image.dataset.url = url;
    this.tilesByElement.set(element, {
      url,
      image,
      state: 'pending',
      abortController: null,
      showImage: () => done(undefined, element),
    });
    this.scheduleChange();
    return element;
  }

  private async requestTile(tile: Tile): Promise<void> {
    const abortController = new AbortController();
    tile.abortController = abortController;
    const outcome = await this.loader.loadTile({...tile, abortController});
    if (tile.abortController !== abortController) {
      return;
    }
    tile.abortController = null;
    tile.state = outcome;
    if (outcome === 'loaded' || outcome === 'no-coverage') {
      tile.showImage();
    }
    this.loader.onChange();
  }

  private deleteTile(element: HTMLElement): void {
    const tile = this.tilesByElement.get(element);
    if (tile) {
      abortRequest(tile);
      this.tilesByElement.delete(element);
    }
  }

  /** Reports one change after Leaflet has created a whole batch of tiles. */
  private scheduleChange(): void {
    window.clearTimeout(this.changeTimeoutId);
    this.changeTimeoutId = window.setTimeout(() => this.loader.onChange());
  }
}

function abortRequest(tile: Tile): void {
  tile.abortController?.abort();
  tile.abortController = null;
}
