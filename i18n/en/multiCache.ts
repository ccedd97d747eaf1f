export const multiCache = {
  title: 'Multi-Cache',
  storageFull:
    'Not saved: your projects have reached the limit of 1.9 MB. Delete a finished one.',
  card: {
    empty: 'Collect the values, get the final',
    summary_one: '{{count}} project · {{name}}',
    summary_other: '{{count}} projects · {{name}}',
  },
  list: {
    subtitle: 'Your projects, saved on this phone',
    new: 'New project',
    start: 'Start a project',
    emptyTitle: 'No projects yet',
    emptyMessage:
      'Enter the formula once, add each value as you find it, and the final appears.',
    progress: '{{foundCount}} of {{total}}',
  },
  deletion: {
    title: 'Delete “{{name}}”?',
    named: 'Delete {{name}}',
    project: 'Delete project',
    projectMessage:
      'Its formula, values and notes are removed from this phone.',
    stage: 'Delete stage',
    stageMessage: 'Its formula is removed. The values stay in the project.',
    keep: 'Keep',
    delete: 'Delete',
  },
  project: {
    defaultName: 'New multi',
    menu: 'Project menu',
    name: 'Name',
    notes: 'Notes',
    notesPlaceholder: 'Hints, parking, what to count',
    autosave: 'Saved as you type',
    someFound_one: '{{foundCount}} of {{count}} value found',
    someFound_other: '{{foundCount}} of {{count}} values found',
    allFound_one: 'Value found',
    allFound_other: 'All {{count}} values found',
  },
  status: {
    error: 'Error',
    pending: 'Missing: {{names}}',
    incomplete: 'Incomplete',
    ambiguous: 'Pick a reading',
    flagged: 'Check the decimals',
    solved: 'Solved',
  },
  result: {
    none: 'No coordinates yet',
    emptyHint: 'Type or paste the formula as the listing writes it.',
    errorHint: 'Check the marked part of the formula and its values.',
    pick: {
      'too-few-decimals':
        'The minutes have fewer than three decimals. Pick the reading that is meant.',
      'too-many-decimals':
        'The decimals come to more than 999. Either they carry into the minutes or a value is wrong. Pick the reading that is meant.',
    },
    confirm: {
      'too-few-decimals':
        'The minutes have no decimals. Complete the formula, or tick the result to use it anyway.',
      'too-many-decimals':
        'The minutes have more than three decimals. Check the values, or tick the result to use it anyway.',
    },
    'missing-longitude':
      'The map needs a longitude too. Add it to the formula.',
    'missing-latitude': 'The map needs a latitude too. Add it to the formula.',
    'ambiguous-hemisphere': 'First choose whether O means east or west.',
  },
  formula: {
    label: 'Formula',
    finalLabel: 'Formula of the final',
    stageLabel: 'Formula or coordinates',
    readAs: '{{text}} was read as {{digits}}.',
    readAsDigits: '{{text}} is read as digits side by side.',
    makeProduct: 'Make it {{productText}}',
  },
  variables: {
    ofFormula: 'Variables in this formula',
    ofProject: 'Variables of all stages',
    ofStage: 'Variables of this stage',
    others: 'Other variables',
    showAll: 'Show A–Z',
    showFewer: 'Show fewer',
    valueOf: 'Value of {{name}}',
    addQuestion: 'Add the question for {{name}}',
    error: '{{name}}: {{message}}',
  },
  keypad: {
    open: 'Calculator',
    keyboard: 'Keyboard',
    backspace: 'Backspace',
    calculate: 'Calculate',
    space: 'Space',
    nothingToCalculate: 'There is no complete calculation at the cursor.',
  },
  word: {
    open: 'From a word',
    title: 'Variable {{name}}',
    subtitle: 'A value from a word or number',
    question: 'Question',
    questionPlaceholder: 'What the listing asks',
    text: 'Word or number',
    textPlaceholder: 'As on the sign',
    method: 'What to count',
    methods: {
      letterSum: 'Letter sum',
      digitSum: 'Digit sum',
      digitalRoot: 'Digital root',
      length: 'Length',
    },
    source: '{{method}} of “{{text}}”',
  },
  stages: {
    title: 'Stages',
    add: 'Add a stage',
    limit: 'A project holds at most {{limit}} stages.',
    showOnMap: 'Map all',
    final: 'Final',
    numbered: 'Stage {{number}}',
    position: 'Stage {{number}} of {{total}}',
    distance: '{{distance}} from stage {{number}}',
    name: 'Stage name',
    kind: 'Kind of stage',
    kinds: {
      template: 'Formula',
      projection: 'Projection',
    },
  },
  projection: {
    origin: 'Start',
    noOrigin: 'Choose a stage',
    needsEarlierStage:
      'A projection starts from an earlier stage. Give this one the start coordinates, then add the projection as the next stage.',
    bearing: 'Bearing in degrees',
    distance: 'Distance',
    unit: 'Unit of the distance',
    hint: 'The point appears once its start, bearing and distance are known.',
  },
  search: {
    title: 'Missing values',
    open: 'Find missing values',
    starting: 'Searching…',
    count_one: '{{count, number}} candidate',
    count_other: '{{count, number}} candidates',
    status: {
      running: '{{percent}}% of {{total, number}} combinations checked',
      cancelled: 'Cancelled at {{percent}}%. There may be more.',
      finished: 'Combinations checked: {{total, number}}',
    },
    noMatch: 'Widen the ranges or the distance, and check the values you have.',
    incomplete: 'Complete the ranges and filters below to see the candidates.',
    restart: 'Search again',
    mapFirst: 'Map the first {{limit}}',
    unknowns: 'How far each value can move the result',
    displacement: '{{name}}: at most {{distance}}',
    severalReadings:
      'Some results have fewer than three decimals. Each of their readings is a candidate.',
    invalidCombinations:
      'Some combinations give a negative number, a fraction or too many digits. They are left out.',
    min: 'From',
    max: 'To',
    minOf: 'Lowest value of {{name}}',
    maxOf: 'Highest value of {{name}}',
    invalidRange:
      '{{name}} needs two whole numbers from 0 to {{limit}}, the lower one first.',
    tooManyCombinations:
      'That is more than {{limit, number}} combinations. Narrow a range.',
    filters: 'Narrow it down (optional)',
    noFilter: 'Any',
    checksum: 'Checksum',
    invalidChecksum: 'Enter a whole number.',
    checksumKind: 'The checksum adds up',
    allDigits: 'All digits',
    radius: 'Max. distance',
    center: 'From this point',
    pick: 'Tap a candidate to fill in its values',
    pickFromFirst: 'The first {{limit}}. Tap one to fill in its values',
    filledIn: 'Filled in: {{values}}',
    backToFormula: 'Back to the formula',
    unavailable: {
      'no-position': {
        title: 'The formula is not complete',
        message:
          'The search needs a valid formula with a latitude and a longitude, east or west.',
      },
      'no-unknown': {
        title: 'Nothing is missing',
        message: 'If you doubt a value, clear it and search again.',
      },
      'too-many-unknowns': {
        title: 'Too many values are missing',
        message: 'The search works with up to six empty variables.',
      },
      'invalid-variable': {
        title: 'A value has an error',
        message: 'Correct the marked value or clear it.',
      },
    },
  },
  errors: {
    'empty-input': 'Enter a formula.',
    'too-long': 'A formula has at most 200 characters.',
    'unexpected-character':
      'A character does not belong here. Calculate with digits, A–Z, + - × ÷ and brackets.',
    'unbalanced-brackets':
      'A bracket has no matching partner. Add one or remove it.',
    'empty-expression': 'These brackets are empty. Fill them or remove them.',
    'missing-operand': 'A number or letter is missing beside + - × or ÷.',
    'missing-operator': 'A sign is missing between two values. Add + - × or ÷.',
    'ambiguous-separator':
      'Thousands or decimals? Write 1250 or 1.2500, not 1.250.',
    'unrecognized-layout':
      'This does not read as coordinates yet. Write it like N 47° 22.ABC E 008° 32.DEF.',
    'missing-variable': 'A value is still missing.',
    'circular-reference':
      'This value is calculated from itself. Enter a number.',
    'division-by-zero': 'This divides by zero. Check the values.',
    'negative-result': 'This gives a negative number. Check the values.',
    'fractional-result': 'This does not give a whole number. Check the values.',
    'number-too-large': 'This number is too large. Use at most 15 digits.',
    'exponent-out-of-range': 'An exponent must be a whole number from 0 to 32.',
    'latitude-out-of-range':
      'This gives no latitude from 0 to 90°. Check the values.',
    'longitude-out-of-range':
      'This gives no longitude from 0 to 180°. Check the values.',
    'minutes-out-of-range': 'The minutes must be 00 to 59. Check the values.',
    'seconds-out-of-range': 'The seconds must be 00 to 59. Check the values.',
    'outside-swiss-grid':
      'These numbers are outside the Swiss grid. Check the formula and its values.',
    'outside-utm-zone':
      'These numbers are outside the UTM zone. Check the formula and its values.',
    'bearing-out-of-range': 'The bearing must be 0 to 360°. Check the values.',
    'distance-out-of-range':
      'The distance must be 0 to 20,000 km. Check the values.',
  },
} as const;
