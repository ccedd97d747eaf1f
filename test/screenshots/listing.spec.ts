import {openPasteScreen, reviewListing} from '../browser/importExport';
import {pressButton} from '../browser/preview';
import {getField} from '../browser/projects';
import {FOUR_STAGE_LISTING} from '../fixtures/listings/fourStageMulti';
import {defineScreenshot} from './defineScreenshot';

const FAULTY_LISTING = `A = ${'number of windows '.repeat(18)}
Final: N 47° 22.(A+B(C) E 008° 32.100`;

function scrollToLastField(page) {
  return page
    .getByRole('textbox')
    .last()
    .evaluate(field => field.scrollIntoView({block: 'center'}));
}

defineScreenshot('listing-paste-empty', {prepare: openPasteScreen});
defineScreenshot('listing-paste-filled', {
  async prepare(page) {
    await openPasteScreen(page);
    await getField(page, 'Listing').fill(FOUR_STAGE_LISTING);
  },
});
defineScreenshot('listing-paste-nothing-found', {
  prepare: page => reviewListing(page, 'Thanks for the cache!'),
});
defineScreenshot('listing-review', {
  prepare: page => reviewListing(page, FOUR_STAGE_LISTING),
});
defineScreenshot('listing-review-questions', {
  prepare: page => reviewListing(page, `${FOUR_STAGE_LISTING}\nE = A + B`),
  beforeCapture: scrollToLastField,
});
defineScreenshot('listing-review-no-final', {
  prepare: page =>
    reviewListing(page, 'A = number of windows\n'.padEnd(2500, 'Story. ')),
});
defineScreenshot('listing-review-errors', {
  async prepare(page) {
    await reviewListing(page, FAULTY_LISTING);
    await pressButton(page, 'Create project');
  },
});
defineScreenshot('listing-review-discard', {
  async prepare(page) {
    await reviewListing(page, FOUR_STAGE_LISTING);
    await getField(page, 'Project name').fill('Guilds');
    await pressButton(page, 'Back');
  },
});
defineScreenshot('listing-project', {
  async prepare(page) {
    await reviewListing(page, FOUR_STAGE_LISTING);
    await pressButton(page, 'Create project');
  },
});
