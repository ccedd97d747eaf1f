import {changePreviewOptions} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

defineScreenshot('crash', {
  async prepare(page) {
    // Location formats its coordinates with padStart, so its next render throws.
    const originalPadStart = await page.evaluateHandle(() => {
      const {padStart} = String.prototype;
      console.error = () => {};
      Object.assign(String.prototype, {padStart: undefined});
      return padStart;
    });
    await changePreviewOptions(page, {position: 'paris'});
    await page.getByText('Something went wrong').waitFor();
    await originalPadStart.evaluate(padStart => {
      Object.assign(String.prototype, {padStart});
    });
  },
});
