/** Entry point of the page: connects a `MapView` to the app's messages. */
import 'leaflet/dist/leaflet.css';
import './styles.css';
import type {AppMessage} from '../domain/map/messages';
import {sendToApp, subscribeToApp} from './bridge';
import {MapView} from './MapView';

let view: MapView | undefined;

function handleMessage(message: AppMessage): void {
  switch (message.type) {
    case 'initialize':
      view = new MapView(
        message.tileConfig,
        message.scene,
        message.previousStatus,
      );
      break;
    case 'update-scene':
      view = view?.applyChanges(message.changes);
      break;
    default:
      view?.runCommand(message);
  }
}

subscribeToApp(handleMessage);
sendToApp({type: 'ready'});
