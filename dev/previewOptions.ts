import type {Unsubscribe} from '../services/Unsubscribe';
import {TILE_BEHAVIORS} from './tileServer/protocol';

/** The simulated device conditions. Each is a URL parameter; its first value is the default. */
export const PREVIEW_OPTIONS = {
  position: ['zurich', 'paris', 'sydney', 'walk'],
  permission: [
    'granted',
    'not-requested',
    'denied',
    'blocked',
    'approximate',
    'services-disabled',
  ],
  fix: ['live', 'none', 'stale', 'no-altitude'],
  compass: ['on', 'off'],
  network: ['online', 'offline'],
  storage: ['working', 'write-failure', 'read-failure'],
  locale: ['browser', 'en', 'de', 'fr'],
  swissTiles: TILE_BEHAVIORS,
  trailsTiles: TILE_BEHAVIORS,
  osmTiles: TILE_BEHAVIORS,
  /** `public` requests real tiles from the next time that the map opens. */
  tileServer: ['fake', 'public'],
} as const;

export type PreviewOptionName = keyof typeof PREVIEW_OPTIONS;

export function readUrlParameter(name: PreviewOptionName): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

export function getPreviewOption<Name extends PreviewOptionName>(
  name: Name,
): (typeof PREVIEW_OPTIONS)[Name][number] {
  const values: readonly (typeof PREVIEW_OPTIONS)[Name][number][] =
    PREVIEW_OPTIONS[name];
  return values.find(value => value === readUrlParameter(name)) ?? values[0];
}

/** Self-contained, so that browser tests can evaluate it in the page. */
export function setPreviewOptions(
  options: Partial<Record<PreviewOptionName, string>>,
): void {
  const url = new URL(window.location.href);
  for (const [name, value] of Object.entries(options)) {
    url.searchParams.set(name, value);
  }
  window.history.replaceState(null, '', url);
  window.dispatchEvent(new Event('popstate'));
}

export function subscribeToPreviewOptions(onChange: () => void): Unsubscribe {
  window.addEventListener('popstate', onChange);
  return () => window.removeEventListener('popstate', onChange);
}
