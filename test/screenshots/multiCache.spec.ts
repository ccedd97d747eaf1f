import {pressButton} from '../browser/preview';
import {
  getField,
  getProjectRow,
  openProject,
  openProjectList,
  swipeLeft,
} from '../browser/projects';
import {CHAPEL, FOUNTAINS, RIDGE} from '../fixtures/projects';
import {defineScreenshot} from './defineScreenshot';

function defineListScreenshot(name, prepare) {
  defineScreenshot(`multi-${name}`, {
    storage: {'projects:v1': [FOUNTAINS, RIDGE, CHAPEL]},
    async prepare(page) {
      await openProjectList(page);
      await prepare?.(page);
    },
  });
}

function defineProjectScreenshot(name, project, prepare, scrollDistance = 0) {
  defineScreenshot(`multi-${name}`, {
    storage: {'projects:v1': [project]},
    async prepare(page) {
      await openProject(page, project.name);
      await prepare?.(page);
    },
    async beforeCapture(page) {
      await page.mouse.move(8, 200);
      await page.mouse.wheel(0, scrollDistance);
    },
  });
}

function pressRow(name) {
  return page => page.getByRole('button', {name}).click();
}

const openSearch = pressRow('Find missing values');
const SCROLL_TO_END = 5000;

defineScreenshot('multi-list-empty', {prepare: openProjectList});
defineListScreenshot('list-swiped', page =>
  swipeLeft(page, getProjectRow(page, CHAPEL.name)),
);
defineListScreenshot('list-deletion', async page => {
  await swipeLeft(page, getProjectRow(page, CHAPEL.name));
  await pressButton(page, `Delete ${CHAPEL.name}`);
});

defineListScreenshot('project-new', pressRow('New project'));
defineProjectScreenshot('project-keypad', FOUNTAINS, page =>
  getField(page, 'Value of C').click(),
);
defineProjectScreenshot('project-letters', FOUNTAINS, async page => {
  await getField(page, 'Formula').click();
  await pressButton(page, 'A–Z');
});
defineProjectScreenshot('project-solved', {
  ...FOUNTAINS,
  variableInputs: {D: '6'},
});
defineProjectScreenshot(
  'project-all-variables',
  {
    ...FOUNTAINS,
    name: 'The very long way round all the fountains of the Old Town 22',
    variableInputs: {B: '12×', K: '12×3+4', L: '1874'},
  },
  pressRow('Show A–Z'),
);
defineProjectScreenshot('project-menu', FOUNTAINS, pressRow('Project menu'));
for (const [name, template] of Object.entries({
  error: 'N 47° 22.(B-C)50 E 008° 32.(2A+100)',
  'short-decimals': 'N 46° 12.(C×10+2) E 006° 09.734',
  carry: 'N 46° 12.812+ABC E 006° 09.734',
  'long-decimals': 'N 46° 12.(A×C)AB O 006° 09.734',
})) {
  defineProjectScreenshot(`project-${name}`, {...FOUNTAINS, template});
}

defineProjectScreenshot('stages', CHAPEL);
defineProjectScreenshot('questions', CHAPEL, undefined, SCROLL_TO_END);
defineProjectScreenshot('stage-formula', CHAPEL, pressRow('Stage 3'));
defineProjectScreenshot('stage-projection', CHAPEL, pressRow('Wayside cross'));
defineProjectScreenshot('word', CHAPEL, async page => {
  await pressRow(CHAPEL.questions.B)(page);
  await getField(page, 'Word or number').fill('Lärche');
});

defineProjectScreenshot('search', CHAPEL, openSearch);
defineProjectScreenshot(
  'search-readings',
  {...FOUNTAINS, template: 'N 46° 12.(D×7-14) E 006° 09.734'},
  openSearch,
);
defineProjectScreenshot(
  'search-filtered',
  CHAPEL,
  async page => {
    await openSearch(page);
    await getField(page, 'Checksum').fill('57');
    await getField(page, 'Max. distance').fill('400');
  },
  SCROLL_TO_END,
);
defineProjectScreenshot('search-no-match', CHAPEL, async page => {
  await openSearch(page);
  await getField(page, 'Checksum').fill('1');
});
defineProjectScreenshot('search-map', FOUNTAINS, async page => {
  await openSearch(page);
  await pressButton(page, 'Map');
});
defineProjectScreenshot('search-unavailable', RIDGE, async page => {
  await pressButton(page, 'Project menu');
  await openSearch(page);
});
