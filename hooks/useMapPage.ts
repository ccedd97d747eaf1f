import {useCallback, useEffect, useRef, useState} from 'react';
import type {LatLon} from '../domain/coordinates/types';
import type {
  AppMessage,
  MapCommand,
  MapScene,
  MapStatus,
  PageMessage,
} from '../domain/map/messages';
import type {MapHostHandle, MapHostProps} from '../services/MapHost';
import {useServices} from './useServices';

interface MapGestureHandlers {
  onLongPress(point: LatLon): void;
  onMarkerPress(index: number): void;
}

export interface MapPage {
  /** Null until the page has drawn its first scene. */
  status: MapStatus | null;
  sendCommand(command: MapCommand): void;
  hostProps: Pick<MapHostProps, 'ref' | 'onMessage'>;
}

/**
 * Keeps the map page in sync with `scene`. A field of `scene` is sent whenever
 * its identity changes, so the caller memoizes those that are objects.
 */
export function useMapPage(
  scene: MapScene,
  {onLongPress, onMarkerPress}: MapGestureHandlers,
): MapPage {
  const {tileConfig} = useServices();
  const hostRef = useRef<MapHostHandle>(null);
  const sentSceneRef = useRef<MapScene | null>(null);
  const [status, setStatus] = useState<MapStatus | null>(null);

  const sendMessage = useCallback((message: AppMessage) => {
    hostRef.current?.postMessage(JSON.stringify(message));
  }, []);

  useEffect(() => {
    if (!sentSceneRef.current) {
      return;
    }
    const changes = getSceneChanges(sentSceneRef.current, scene);
    sentSceneRef.current = scene;
    if (Object.keys(changes).length > 0) {
      sendMessage({type: 'update-scene', changes});
    }
  }, [scene, sendMessage]);

  function handleMessage(data: string): void {
    const message: PageMessage = JSON.parse(data);
    switch (message.type) {
      case 'ready':
        sentSceneRef.current = scene;
        sendMessage({
          type: 'initialize',
          tileConfig,
          scene,
          previousStatus: status,
        });
        break;
      case 'status':
        setStatus(message.status);
        break;
      case 'long-press':
        onLongPress(message.point);
        break;
      case 'marker-press':
        onMarkerPress(message.index);
        break;
    }
  }

  return {
    status,
    sendCommand: sendMessage,
    hostProps: {ref: hostRef, onMessage: handleMessage},
  };
}

function getSceneChanges(
  previous: MapScene,
  next: MapScene,
): Partial<MapScene> {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([key, value]) => value !== previous[key as keyof MapScene],
    ),
  );
}
