export const common = {
  tabs: {
    location: 'Location',
    convert: 'Convert',
    codeTables: 'Code Tables',
    tools: 'Tools',
    info: 'Info',
  },
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  clearSearch: 'Clear search',
  close: 'Close',
  closeSheetHint: 'Returns to the screen behind',
  copied: 'Copied',
  copy: 'Copy',
  copyValue: 'Copy {{label}}',
  done: 'Done',
  example: 'e.g. {{example}}',
  go: 'Go',
  hideKeyboard: 'Hide keyboard',
  map: 'Map',
  paste: 'Paste',
  result: 'Result',
  retry: 'Retry',
  share: 'Share',
  textTooLong:
    'Not added: that makes {{length}} characters, and the limit is {{maxLength}}.',
  externalActionFailed: 'No app on this phone could open this.',
  storage: {
    writeFailed:
      'Your changes are not saved yet. Check that the phone has free space.',
    readFailed: 'Your saved data could not be loaded. Nothing was deleted.',
    corrupt:
      'Part of your saved data was damaged. The rest has opened, and the damaged part is kept on this phone.',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'This screen ran into an error. Your projects and settings are not affected.',
    restart: 'Start again',
    copyDetails: 'Copy error details',
  },
} as const;
