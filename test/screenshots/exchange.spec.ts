import {formatBackup} from '../../domain/multiCache/exchange/backup';
import {restoreFile} from '../browser/importExport';
import {pressButton} from '../browser/preview';
import {openProject, openProjectList} from '../browser/projects';
import {CHAPEL, FOUNTAINS, RIDGE} from '../fixtures/projects';
import {defineScreenshot} from './defineScreenshot';

const storage = {'projects:v1': [RIDGE, CHAPEL]};

defineScreenshot('exchange-list-menu', {
  storage,
  async prepare(page) {
    await openProjectList(page);
    await pressButton(page, 'Import and export');
  },
});
defineScreenshot('exchange-project-menu', {
  storage,
  async prepare(page) {
    await openProject(page, CHAPEL.name);
    await pressButton(page, 'Project menu');
  },
});
defineScreenshot('exchange-restored', {
  storage,
  async prepare(page) {
    const projects = [FOUNTAINS, {...RIDGE, notes: 'Found it'}, CHAPEL];
    await openProjectList(page);
    await restoreFile(
      page,
      'cachette-backup-2025-06-14.json',
      formatBackup(projects),
    );
  },
});
defineScreenshot('exchange-wrong-file', {
  storage,
  async prepare(page) {
    await openProjectList(page);
    await restoreFile(page, 'Chapel-trail.gpx', '<gpx></gpx>');
  },
});
