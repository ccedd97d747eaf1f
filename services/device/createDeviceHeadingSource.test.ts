import '../../test/setup/mockDeviceLibraries';
import CompassHeading from 'react-native-compass-heading';
import {createDeviceHeadingSource} from './createDeviceHeadingSource';

function emitHeading(heading) {
  const [, listener] = CompassHeading.start.mock.lastCall;
  listener({heading, accuracy: 1});
}

beforeEach(() => jest.clearAllMocks());

describe('createDeviceHeadingSource', () => {
  it('reports the heading to every watcher', () => {
    const headingSource = createDeviceHeadingSource();
    const firstListener = jest.fn();
    const secondListener = jest.fn();
    headingSource.watchHeading(firstListener);
    headingSource.watchHeading(secondListener);

    emitHeading(123);

    expect(firstListener).toHaveBeenCalledWith(123);
    expect(secondListener).toHaveBeenCalledWith(123);
  });

  it('normalises the negative heading that iOS reports in landscape', () => {
    const onHeading = jest.fn();
    createDeviceHeadingSource().watchHeading(onHeading);

    emitHeading(-80);

    expect(onHeading).toHaveBeenCalledWith(280);
  });

  it('stops the sensor on unsubscribe', () => {
    const unsubscribe = createDeviceHeadingSource().watchHeading(jest.fn());

    unsubscribe();

    expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
  });
});
