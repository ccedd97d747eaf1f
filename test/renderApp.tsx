import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../App';
import {createFakeServices} from './fakes/createFakeServices';

// Timers fire only inside act(): in advanceTime, findBy… and waitFor.
beforeEach(() => jest.useFakeTimers());

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending promises resolve and React commit their results. */
export async function flushPromises() {
  await act(async () => {});
}

/** Launches the app on fakes, replaced by `serviceOverrides`, and returns the services. */
export async function renderApp(serviceOverrides = {}) {
  const services = createFakeServices(serviceOverrides);
  render(<App services={services} />);
  await flushPromises();
  return services;
}

export async function setIsAppActive(services, isActive) {
  await act(async () => services.appStateMonitor.setIsActive(isActive));
}

/** Ends the app as the system does, then launches it on the same storage. */
export async function relaunchApp(services, serviceOverrides = {}) {
  await setIsAppActive(services, false);
  screen.unmount();
  return renderApp({storage: services.storage, ...serviceOverrides});
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushPromises();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Opens the tool whose title starts with `title` from the Tools list. */
export async function openTool(title) {
  await openTab('Tools');
  await pressButton(new RegExp(`^${title}`));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

/** Picks `value` in the iOS wheel of the picker named `label`. */
export async function pickOption(label, value) {
  await pressButton(label);
  const doneButton = screen.getByRole('button', {name: 'Done'});
  fireEvent(screen.UNSAFE_getByProps({prompt: label}), 'valueChange', value);
  fireEvent.press(doneButton);
  await flushPromises();
}
