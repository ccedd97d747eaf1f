import {changePreviewOptions} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

defineScreenshot('crash', {
  async prepare(page) {
    // Location formats its coordinates with toFixed, so its next render throws.
    const originalToFixed = await page.evaluateHandle(() => {
      const {toFixed} = Number.prototype;
      console.error = () => {};
      Object.assign(Number.prototype, {toFixed: undefined});
      return toFixed;
    });
    await changePreviewOptions(page, {position: 'paris'});
    await page.getByText('Something went wrong').waitFor();
    await originalToFixed.evaluate(toFixed => {
      Object.assign(Number.prototype, {toFixed});
    });
  },
});
