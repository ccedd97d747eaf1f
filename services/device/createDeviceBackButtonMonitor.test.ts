import {BackHandler} from 'react-native';
import {createDeviceBackButtonMonitor} from './createDeviceBackButtonMonitor';

function interceptBackButton() {
  const remove = jest.fn();
  const onPress = jest.fn();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({remove});
  const unsubscribe = createDeviceBackButtonMonitor().interceptPress(onPress);
  const [, pressBackButton] = BackHandler.addEventListener.mock.lastCall;
  return {onPress, pressBackButton, remove, unsubscribe};
}

describe('createDeviceBackButtonMonitor', () => {
  it('reports a press', () => {
    const {onPress, pressBackButton} = interceptBackButton();

    pressBackButton();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('consumes the press, so that the navigator does not receive it', () => {
    const {pressBackButton} = interceptBackButton();

    expect(pressBackButton()).toBe(true);
  });

  it('removes the listener on unsubscribe', () => {
    const {remove, unsubscribe} = interceptBackButton();

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
