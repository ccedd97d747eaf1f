import {act, screen} from '@testing-library/react-native';
import {
  createFakeLocationSource,
  ZURICH,
} from '../test/fakes/createFakeLocationSource';
import {createFakeStorage} from '../test/fakes/createFakeStorage';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
  setIsAppActive,
} from '../test/renderApp';

// 0.01° of latitude is 1,112 m on the sphere.
const TARGET = {
  point: {lat: ZURICH.lat + 0.01, lon: ZURICH.lon},
  label: 'Ridge walk',
};

function renderWithTarget(serviceOverrides = {}) {
  return renderApp({
    storage: createFakeStorage({'target:v1': JSON.stringify(TARGET)}),
    ...serviceOverrides,
  });
}

async function renderCompass(serviceOverrides) {
  const services = await renderWithTarget(serviceOverrides);
  await pressButton(/^Your target · Ridge walk/);
  return services;
}

describe('the target card', () => {
  it('shows distance and bearing of the stored target', async () => {
    await renderWithTarget();

    expect(screen.getByText('1.11 km · 0.0°')).toBeVisible();
  });

  it('shows no distance from a stale fix', async () => {
    await renderWithTarget();

    await advanceTime(30_000);

    expect(screen.queryByText(/1.11 km/)).toBeNull();
  });

  it('stays removed after a relaunch', async () => {
    const services = await renderCompass();

    await pressButton('Target menu');
    await pressButton('Remove target');
    await relaunchApp(services);

    expect(screen.queryByText(/Your target/)).toBeNull();
  });
});

describe('the arrow', () => {
  it('points left of a phone that faces east', async () => {
    const {headingSource} = await renderCompass();

    act(() => headingSource.emitHeading(87));

    expect(
      screen.getByRole('img', {name: 'The arrow points to 9 o’clock'}),
    ).toBeVisible();
  });

  it('follows the GPS course without a compass', async () => {
    const {locationSource} = await renderCompass();

    act(() => locationSource.emitFix({speedMps: 1.4, courseDeg: 270}));

    expect(
      screen.getByRole('img', {name: 'The arrow points to 3 o’clock'}),
    ).toBeVisible();
  });

  it('says that north is up while standing without a compass', async () => {
    await renderCompass();

    expect(screen.getByText(/north is up/)).toBeVisible();
  });

  it('ignores the course of a stale fix', async () => {
    const {locationSource} = await renderCompass();

    act(() => locationSource.emitFix({speedMps: 1.4, courseDeg: 270}));
    await advanceTime(30_000);

    expect(screen.getByText(/north is up/)).toBeVisible();
  });
});

describe('arrival', () => {
  it('is shown at the target', async () => {
    const {locationSource} = await renderCompass();

    act(() => locationSource.emitFix(TARGET.point));

    expect(screen.getByText('You have arrived. Look around!')).toBeVisible();
  });

  it('triggers one haptic despite GPS jitter', async () => {
    const {locationSource, haptics} = await renderCompass();

    for (const latOffset of [0.00005, 0.00013, 0.00004]) {
      act(() => locationSource.emitFix({lat: TARGET.point.lat + latOffset}));
    }

    expect(haptics.triggerSuccess).toHaveBeenCalledTimes(1);
  });
});

describe('the compass screen', () => {
  it('keeps the display on', async () => {
    const {keepAwake} = await renderCompass();

    expect(keepAwake.isHeld()).toBe(true);
  });

  it('releases the display when it closes', async () => {
    const {keepAwake} = await renderCompass();

    await pressButton('Back');

    expect(keepAwake.isHeld()).toBe(false);
  });

  it('stops the compass sensor in the background', async () => {
    const services = await renderCompass();

    await setIsAppActive(services, false);

    expect(services.headingSource.isWatching()).toBe(false);
  });

  it('passes the target to another app, even without permission', async () => {
    const {linking} = await renderCompass({
      locationSource: createFakeLocationSource({permission: 'blocked'}),
    });

    await pressButton('Open in another app');

    expect(linking.openMapApp).toHaveBeenCalledWith(TARGET.point, 'Ridge walk');
  });
});
