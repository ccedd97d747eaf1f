import {
  classifyErrorStatus,
  isWhiteImage,
  MAX_BLANK_TILE_BYTE_COUNT,
} from '../../domain/map/tileState';
import type {TileOutcome} from '../../domain/map/tileState';

export interface TileRequest {
  url: string;
  /** Receives the tile. */
  image: HTMLImageElement;
  /** Aborted by the caller to cancel the request, and by the timeout. */
  abortController: AbortController;
}

interface TileRequestOptions {
  referrerPolicy: ReferrerPolicy;
  /** True for a server that answers 200 with a white tile where it has no data. */
  isWhiteMissing: boolean;
}

const TILE_TIMEOUT_MS = 30_000;

/**
 * Loads a tile through `fetch`, because an `<img>` neither reports the HTTP
 * status nor fails for an error response that has an image body. Never rejects.
 */
export async function loadTileImage(
  {url, image, abortController}: TileRequest,
  {referrerPolicy, isWhiteMissing}: TileRequestOptions,
): Promise<TileOutcome> {
  const timeoutId = setTimeout(() => abortController.abort(), TILE_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      referrerPolicy,
      signal: abortController.signal,
    });
    if (!response.ok) {
      return classifyErrorStatus(response.status);
    }
    const blob = await response.blob();
    await decodeBlob(blob, image);
    const isMissing =
      isWhiteMissing &&
      blob.size <= MAX_BLANK_TILE_BYTE_COUNT &&
      isWhiteImage(readPixels(image));
    return isMissing ? 'no-coverage' : 'loaded';
  } catch {
    // A dropped connection, an abort, or a body that is not an image.
    return 'unavailable';
  } finally {
    clearTimeout(timeoutId);
  }
}

async function decodeBlob(blob: Blob, image: HTMLImageElement): Promise<void> {
  const blobUrl = URL.createObjectURL(blob);
  try {
    image.src = blobUrl;
    await image.decode();
  } finally {
    URL.revokeObjectURL(blobUrl);
  }
}

function readPixels(image: HTMLImageElement): Uint8ClampedArray {
  const canvas = document.createElement('canvas');
  canvas.width = image.naturalWidth;
  canvas.height = image.naturalHeight;
  const context = canvas.getContext('2d')!;
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, canvas.width, canvas.height).data;
}
