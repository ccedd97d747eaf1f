export const exchange = {
  menu: 'Import and export',
  shareFailed:
    'The file could not be shared. Check that the phone has free space.',
  gpx: {
    title: 'Share as GPX',
    description_one: '{{count}} solved waypoint and your notes',
    description_other: '{{count}} solved waypoints and your notes',
    empty: 'No waypoint has a definite position yet',
  },
  backup: {
    title: 'Back up',
    description_one: 'Saves {{count}} project to a file',
    description_other: 'Saves {{count}} projects to one file',
    empty: 'No projects to back up yet',
  },
  restore: {
    title: 'Restore a backup',
    description: 'Adds its projects and keeps yours',
    copyName: '{{name}} (backup)',
    succeeded: 'Backup restored',
    added_one: '{{count}} project added',
    added_other: '{{count}} projects added',
    copied_one: '{{count}} project added as a copy',
    copied_other: '{{count}} projects added as copies',
    copyReason: 'The version on this phone is different, so you now have both.',
    skipped_one: '{{count}} project was already here',
    skipped_other: '{{count}} projects were already here',
    failed: 'Nothing restored',
    unchanged: 'Your projects are unchanged.',
    chooseFile: 'Choose a file',
    errors: {
      'empty-file':
        'This file is empty. If it is in cloud storage, download it first.',
      'gpx-file':
        'This is a GPX file, not a backup. A backup’s name ends in .json.',
      'not-a-backup':
        'This is not a Cachette backup. Look for a file whose name starts with “cachette-backup”.',
      'damaged-backup':
        'This backup is incomplete or was edited. Copy the original file again.',
      'wrong-encoding':
        'This backup was saved in another text encoding. Use the original file, or save it as UTF-8.',
      'newer-version':
        'A newer version of Cachette made this backup. Update the app first.',
      'no-projects': 'This backup contains no projects.',
      'invalid-project':
        'Project “{{name}}” in this backup has an invalid value in “{{field}}”. Correct it, or use the original file.',
      'too-large':
        'This file is larger than {{megabytes}} MB, so it is not a Cachette backup.',
      'unreadable-file':
        'The file could not be read as text. Check that it is a backup and is stored on this phone.',
      'storage-failed':
        'Your saved projects cannot be read or saved right now. Tap Retry at the top, then restore again.',
      'storage-full':
        'There is no room for all of these projects. Delete some that you have finished.',
    },
  },
} as const;
