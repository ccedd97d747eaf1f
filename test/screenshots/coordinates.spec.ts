import {openTab, pressButton} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

const ZURICH = "N 47° 22.327' E 008° 32.561'";
const NEARBY_POINT = "N 47° 22.742' E 008° 33.608'";
const TWO_POINTS = {'Point A': ZURICH, 'Point B': NEARBY_POINT};

async function scrollToEnd(page) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 5000);
}

async function openScreen(page, title) {
  if (title === 'Convert') {
    await openTab(page, title);
  } else {
    await openTab(page, 'Tools');
    await page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
  }
}

/** Opens the screen `title`, selects `mode`, fills `fields` and presses `button`. */
function defineState(
  name,
  title,
  {mode, fields = {}, button, ...settings} = {},
) {
  defineScreenshot(`coordinates-${name}`, {
    ...settings,
    async prepare(page) {
      await openScreen(page, title);
      if (mode) {
        await page.getByRole('radio', {name: mode, exact: true}).click();
      }
      for (const [label, text] of Object.entries(fields)) {
        await page.getByRole('textbox', {name: label, exact: true}).fill(text);
      }
      if (button) {
        await pressButton(page, button);
      }
    },
  });
}

defineState('convert-empty', 'Convert');
defineState('convert-result', 'Convert', {fields: {Latitude: ZURICH}});
defineState('convert-more-formats', 'Convert', {
  fields: {Latitude: '48.8566, 2.3522'},
  beforeCapture: scrollToEnd,
});
defineState('convert-error', 'Convert', {
  fields: {Latitude: '47 62.327', Longitude: '8 32.561'},
});
defineState('convert-letter-o', 'Convert', {
  fields: {Latitude: 'N 50° 07.046 O 011° 02.513'},
});
defineState('convert-several', 'Convert', {
  fields: {Latitude: `Parking ${ZURICH}, start ${NEARBY_POINT}`},
});
defineState('convert-use-as-start', 'Convert', {
  fields: {Latitude: ZURICH},
  button: 'Use as start',
});

defineState('projection-empty', 'Projection');
defineState('projection-result', 'Projection', {
  mode: 'mil',
  fields: {
    Start: "N 47° 00.000' E 008° 00.000'",
    Bearing: '1600',
    Distance: '1000',
  },
});
defineState('projection-error', 'Projection', {
  options: {permission: 'blocked'},
  fields: {Bearing: '400', Distance: '1.250'},
});

defineState('distance-empty', 'Distance');
defineState('distance-result', 'Distance', {
  fields: {Destination: NEARBY_POINT},
  button: 'My location: Start',
  beforeCapture: scrollToEnd,
});
defineState('distance-error', 'Distance', {
  fields: {Start: '683386 / 247395', Destination: 'N 47° 2A.BCD E 008° 3E.FGH'},
});

defineState('midpoint-empty', 'Midpoint');
defineState('midpoint-result', 'Midpoint', {
  fields: TWO_POINTS,
  beforeCapture: scrollToEnd,
});
defineState('midpoint-error', 'Midpoint', {
  fields: {'Point A': '47, 8', 'Point B': '-47, -172'},
});

defineState('intersection-empty', 'Intersection');
defineState('intersection-bearings', 'Intersection', {
  fields: {...TWO_POINTS, 'Bearing from A': '40', 'Bearing from B': '290'},
  beforeCapture: scrollToEnd,
});
defineState('intersection-circles', 'Intersection', {
  mode: 'Circles',
  fields: {...TWO_POINTS, 'Radius around A': '1100', 'Radius around B': '900'},
  beforeCapture: scrollToEnd,
});
defineState('intersection-error', 'Intersection', {
  mode: 'One of each',
  fields: {...TWO_POINTS, 'Bearing from A': '100', 'Radius around B': '500'},
  beforeCapture: scrollToEnd,
});

defineState('wherigo-empty', 'Reverse Wherigo');
defineState('wherigo-result', 'Reverse Wherigo', {
  fields: {'Code 1': '253187 489402 768210'},
});
defineState('wherigo-error', 'Reverse Wherigo', {
  fields: {'Code 1': '353187 489402 768210'},
});
