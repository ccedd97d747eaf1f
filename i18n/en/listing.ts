export const listing = {
  paste: {
    title: 'Paste a listing',
    subtitle: 'Turns a cache description into a project',
    label: 'Listing',
    placeholder: 'Copy the description of the cache and paste it here.',
    continue: 'Continue',
    errors: {
      'empty-clipboard':
        'There is no text on the clipboard. Copy the listing first.',
      'too-long':
        'Not pasted: the text has {{amount, number}} characters, and the limit is {{limit, number}}. Copy only the description.',
      'nothing-found':
        'No coordinates or questions found. Check that you copied the whole description.',
      'too-many-waypoints':
        'This text has {{amount}} coordinates, and the limit is {{limit}}. Paste one listing at a time.',
    },
  },
  examples: {
    title: 'What is found',
    formulas: 'Formulas and coordinates',
    questions: 'Each variable’s question',
    questionExample: 'A = number of windows\nHow many steps? (B)',
    languages:
      'Reads English, German and French. The text stays on this phone.',
  },
  review: {
    title: 'Check the listing',
    formulaCount_one: '{{count}} formula',
    formulaCount_other: '{{count}} formulas',
    questionCount_one: '{{count}} question',
    questionCount_other: '{{count}} questions',
    name: 'Project name',
    waypoints: 'Stages and final',
    formula: 'Formula {{number}}',
    coordinates: 'Coordinates {{number}}',
    roleOf: 'Use of {{label}}',
    roles: {
      stage: 'Stage',
      final: 'Final',
      skipped: 'Skip',
    },
    stageLimit:
      'A project holds {{limit}} stages. The ones after that are set to Skip.',
    noFinal: 'There is no final yet. You can add its formula in the project.',
    questions: 'Questions',
    question: 'Question for {{name}}',
    noQuestion: 'None found. You can add it.',
    calculated: '{{name}} will be calculated for you.',
    notesLimit:
      'The listing is not copied here: it has {{length, number}} characters, and notes hold {{maxLength, number}}.',
    tooLong:
      'Shorten this: it has {{length}} characters, and the limit is {{maxLength}}.',
    create: 'Create project',
    errors: {
      'invalid-name': 'Give the project a name.',
      'notes-too-long': 'The notes are too long. Shorten them.',
      'formula-too-long':
        'A formula is too long. Shorten or skip the marked one.',
      'question-too-long': 'A question is too long. Shorten the marked one.',
      'too-many-stages': 'There are too many stages. Skip some of them.',
      'storage-full':
        'There is no room for another project. Delete one that you have finished.',
    },
  },
  discard: {
    title: 'Discard your changes?',
    message: 'No project has been created yet. The pasted listing is kept.',
    cancel: 'Keep editing',
    confirm: 'Discard',
  },
} as const;
