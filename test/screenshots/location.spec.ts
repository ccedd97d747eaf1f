import {pressButton} from '../browser/preview';
import {defineScreenshot} from './defineScreenshot';

defineScreenshot('location-live');
defineScreenshot('location-copied', {
  prepare: page => pressButton(page, 'Copy'),
});
defineScreenshot('location-outside-swiss-grid', {
  options: {position: 'sydney', fix: 'no-altitude'},
});
defineScreenshot('location-stale', {options: {fix: 'stale'}});
defineScreenshot('location-waiting', {options: {fix: 'none'}});
defineScreenshot('location-searching', {
  options: {fix: 'none'},
  beforeLaunch: page => page.clock.install(),
  beforeCapture: page => page.clock.runFor(31_000),
});
defineScreenshot('location-denied', {
  options: {permission: 'not-requested'},
  storage: {'hasRequestedPermission:v1': true},
});

for (const permission of [
  'not-requested',
  'blocked',
  'approximate',
  'services-disabled',
]) {
  defineScreenshot(`location-${permission}`, {options: {permission}});
}
