import {useEffect, useImperativeHandle} from 'react';
import {createMapStatus} from '../fixtures/mapStatus';

/**
 * A `MapHost` whose page is ready at once and reports a loaded Swiss map. `mapPage`
 * holds what the app has sent. Wrap `emitMessage` in `act`.
 */
export function createFakeMapHost() {
  const mapPage = {scene: null, messages: [], emitMessage: null};

  function postMessage(data) {
    const message = JSON.parse(data);
    mapPage.messages.push(message);
    if (message.type === 'initialize') {
      mapPage.scene = message.scene;
      mapPage.emitMessage({type: 'status', status: createMapStatus()});
    } else if (message.type === 'update-scene') {
      mapPage.scene = {...mapPage.scene, ...message.changes};
    }
  }

  function MapHost({ref, onMessage}) {
    useImperativeHandle(ref, () => ({postMessage}), []);
    useEffect(() => {
      mapPage.emitMessage = message => onMessage(JSON.stringify(message));
    }, [onMessage]);
    useEffect(() => mapPage.emitMessage({type: 'ready'}), []);
    return null;
  }

  return {MapHost, mapPage};
}
