import type {multiCache as source} from '../en/multiCache';
import type {Translation} from '../types';

export const multiCache: Translation<typeof source> = {
  title: 'Multi-Cache',
  storageFull:
    'Nicht gespeichert: Deine Projekte haben die Grenze von 1,9 MB erreicht. Lösche ein abgeschlossenes.',
  card: {
    empty: 'Werte sammeln, Final berechnen',
    summary_one: '{{count}} Projekt · {{name}}',
    summary_other: '{{count}} Projekte · {{name}}',
  },
  list: {
    subtitle: 'Deine Projekte',
    new: 'Neues Projekt',
    start: 'Projekt anlegen',
    emptyTitle: 'Noch keine Projekte',
    emptyMessage:
      'Gib die Formel einmal ein, trage unterwegs die Werte ein, und das Final erscheint.',
    progress: '{{foundCount}} von {{total}}',
  },
  deletion: {
    title: '„{{name}}“ löschen?',
    named: '{{name}} löschen',
    project: 'Projekt löschen',
    projectMessage:
      'Formel, Werte und Notizen werden von diesem Handy entfernt.',
    stage: 'Station löschen',
    stageMessage: 'Ihre Formel wird entfernt. Die Werte bleiben im Projekt.',
    keep: 'Behalten',
    delete: 'Löschen',
  },
  project: {
    defaultName: 'Neuer Multi',
    menu: 'Projektmenü',
    name: 'Name',
    notes: 'Notizen',
    notesPlaceholder: 'Hinweise, Parkplatz, was zu zählen ist',
    autosave: 'Wird beim Tippen gespeichert',
    someFound_one: '{{foundCount}} von {{count}} Wert gefunden',
    someFound_other: '{{foundCount}} von {{count}} Werten gefunden',
    allFound_one: 'Wert gefunden',
    allFound_other: 'Alle {{count}} Werte gefunden',
  },
  status: {
    error: 'Fehler',
    pending: 'Fehlt: {{names}}',
    incomplete: 'Unvollständig',
    ambiguous: 'Lesart wählen',
    flagged: 'Nachkommastellen prüfen',
    solved: 'Gelöst',
  },
  result: {
    none: 'Noch keine Koordinaten',
    emptyHint:
      'Tippe die Formel so ein, wie sie im Listing steht, oder füge sie ein.',
    errorHint: 'Prüfe die markierte Stelle der Formel und ihre Werte.',
    pick: {
      'too-few-decimals':
        'Die Minuten haben weniger als drei Nachkommastellen. Wähle, was gemeint ist.',
      'too-many-decimals':
        'Die Nachkommastellen ergeben mehr als 999. Entweder gibt es einen Übertrag in die Minuten, oder ein Wert stimmt nicht. Wähle, was gemeint ist.',
    },
    confirm: {
      'too-few-decimals':
        'Die Minuten haben keine Nachkommastellen. Ergänze die Formel oder hake das Ergebnis an, um es trotzdem zu verwenden.',
      'too-many-decimals':
        'Die Minuten haben mehr als drei Nachkommastellen. Prüfe die Werte oder hake das Ergebnis an, um es trotzdem zu verwenden.',
    },
    'missing-longitude':
      'Die Karte braucht auch die Länge. Ergänze sie in der Formel.',
    'missing-latitude':
      'Die Karte braucht auch die Breite. Ergänze sie in der Formel.',
    'ambiguous-hemisphere': 'Wähle zuerst, ob O für Ost oder West steht.',
  },
  formula: {
    label: 'Formel',
    finalLabel: 'Formel des Finals',
    stageLabel: 'Formel oder Koordinaten',
    readAs: '{{text}} wurde als {{digits}} gelesen.',
    readAsDigits: '{{text}} wird als Ziffernfolge gelesen.',
    makeProduct: 'In {{productText}} ändern',
  },
  variables: {
    ofFormula: 'Variablen der Formel',
    ofProject: 'Variablen aller Stationen',
    ofStage: 'Variablen der Station',
    others: 'Weitere Variablen',
    showAll: 'A–Z zeigen',
    showFewer: 'Weniger',
    valueOf: 'Wert von {{name}}',
    addQuestion: 'Frage zu {{name}} ergänzen',
    error: '{{name}}: {{message}}',
  },
  keypad: {
    open: 'Rechner',
    keyboard: 'Tastatur',
    backspace: 'Rücktaste',
    calculate: 'Ausrechnen',
    space: 'Leerzeichen',
    nothingToCalculate: 'Am Cursor steht keine vollständige Rechnung.',
  },
  word: {
    open: 'Aus Wort',
    title: 'Variable {{name}}',
    subtitle: 'Ein Wert aus Wort oder Zahl',
    question: 'Frage',
    questionPlaceholder: 'Was das Listing fragt',
    text: 'Wort oder Zahl',
    textPlaceholder: 'Wie auf dem Schild',
    method: 'Was gezählt wird',
    methods: {
      letterSum: 'Wortwert',
      digitSum: 'Quersumme',
      digitalRoot: 'Einstellige Quersumme',
      length: 'Anzahl Zeichen',
    },
    source: '{{method}} von „{{text}}“',
  },
  stages: {
    title: 'Stationen',
    add: 'Neue Station',
    limit: 'Ein Projekt fasst höchstens {{limit}} Stationen.',
    showOnMap: 'Alle auf Karte',
    final: 'Final',
    numbered: 'Station {{number}}',
    position: 'Station {{number}} von {{total}}',
    distance: '{{distance}} ab Station {{number}}',
    name: 'Name der Station',
    kind: 'Art der Station',
    kinds: {
      template: 'Formel',
      projection: 'Projektion',
    },
  },
  projection: {
    origin: 'Start',
    noOrigin: 'Station wählen',
    needsEarlierStage:
      'Eine Projektion beginnt an einer früheren Station. Trage hier die Startkoordinaten ein und lege die Projektion als nächste Station an.',
    bearing: 'Peilung in Grad',
    distance: 'Entfernung',
    unit: 'Einheit der Entfernung',
    hint: 'Der Punkt erscheint, sobald Start, Peilung und Entfernung feststehen.',
  },
  search: {
    title: 'Fehlende Werte',
    open: 'Fehlende Werte suchen',
    starting: 'Suche läuft…',
    count_one: '{{count, number}} Kandidat',
    count_other: '{{count, number}} Kandidaten',
    status: {
      running: '{{percent}}\u00a0% von {{total, number}} Kombinationen geprüft',
      cancelled: 'Bei {{percent}}\u00a0% abgebrochen. Es kann weitere geben.',
      finished: 'Geprüfte Kombinationen: {{total, number}}',
    },
    noMatch:
      'Erweitere die Bereiche oder die Entfernung und prüfe deine bisherigen Werte.',
    incomplete:
      'Vervollständige unten die Bereiche und Filter, um die Kandidaten zu sehen.',
    restart: 'Erneut suchen',
    mapFirst: 'Erste {{limit}} auf Karte',
    unknowns: 'So weit kann jeder Wert das Ergebnis verschieben',
    displacement: '{{name}}: höchstens {{distance}}',
    severalReadings:
      'Manche Ergebnisse haben weniger als drei Nachkommastellen. Jede ihrer Lesarten ist ein Kandidat.',
    invalidCombinations:
      'Manche Kombinationen ergeben eine negative Zahl, einen Bruch oder zu viele Ziffern. Sie zählen nicht mit.',
    min: 'Von',
    max: 'Bis',
    minOf: 'Kleinster Wert von {{name}}',
    maxOf: 'Größter Wert von {{name}}',
    invalidRange:
      '{{name}} braucht zwei ganze Zahlen von 0 bis {{limit}}, die kleinere zuerst.',
    tooManyCombinations:
      'Das sind mehr als {{limit, number}} Kombinationen. Verkleinere einen Bereich.',
    filters: 'Eingrenzen (optional)',
    noFilter: 'Beliebig',
    checksum: 'Prüfsumme',
    invalidChecksum: 'Gib eine ganze Zahl ein.',
    checksumKind: 'Die Prüfsumme addiert',
    allDigits: 'Alle Ziffern',
    radius: 'Umkreis',
    center: 'Um diesen Punkt',
    pick: 'Tippe auf einen Kandidaten, um seine Werte zu übernehmen',
    pickFromFirst:
      'Die ersten {{limit}}. Tippe auf einen, um seine Werte zu übernehmen',
    filledIn: 'Übernommen: {{values}}',
    backToFormula: 'Zurück zur Formel',
    unavailable: {
      'no-position': {
        title: 'Die Formel ist unvollständig',
        message:
          'Die Suche braucht eine gültige Formel mit Breite und östlicher oder westlicher Länge.',
      },
      'no-unknown': {
        title: 'Es fehlt nichts',
        message: 'Wenn du an einem Wert zweifelst, leere ihn und suche erneut.',
      },
      'too-many-unknowns': {
        title: 'Es fehlen zu viele Werte',
        message: 'Die Suche schafft bis zu sechs leere Variablen.',
      },
      'invalid-variable': {
        title: 'Ein Wert ist fehlerhaft',
        message: 'Korrigiere den markierten Wert oder leere ihn.',
      },
    },
  },
  errors: {
    'empty-input': 'Gib eine Formel ein.',
    'too-long': 'Eine Formel hat höchstens 200 Zeichen.',
    'unexpected-character':
      'Ein Zeichen passt hier nicht. Rechne mit Ziffern, A–Z, + - × ÷ und Klammern.',
    'unbalanced-brackets':
      'Einer Klammer fehlt ihr Gegenstück. Ergänze es oder entferne sie.',
    'empty-expression': 'Diese Klammer ist leer. Fülle oder entferne sie.',
    'missing-operand': 'Neben + - × oder ÷ fehlt eine Zahl oder ein Buchstabe.',
    'missing-operator':
      'Zwischen zwei Werten fehlt ein Rechenzeichen. Ergänze + - × oder ÷.',
    'ambiguous-separator':
      'Tausender oder Nachkommastellen? Schreibe 1250 oder 1,2500 statt 1.250.',
    'unrecognized-layout':
      'Das ergibt noch keine Koordinaten. Schreibe sie wie N 47° 22.ABC E 008° 32.DEF.',
    'missing-variable': 'Ein Wert fehlt noch.',
    'circular-reference':
      'Dieser Wert wird aus sich selbst berechnet. Gib eine Zahl ein.',
    'division-by-zero': 'Hier wird durch null geteilt. Prüfe die Werte.',
    'negative-result': 'Das ergibt eine negative Zahl. Prüfe die Werte.',
    'fractional-result': 'Das ergibt keine ganze Zahl. Prüfe die Werte.',
    'number-too-large':
      'Diese Zahl ist zu groß. Verwende höchstens 15 Stellen.',
    'exponent-out-of-range':
      'Eine Hochzahl muss eine ganze Zahl von 0 bis 32 sein.',
    'latitude-out-of-range':
      'Das ergibt keine Breite von 0 bis 90°. Prüfe die Werte.',
    'longitude-out-of-range':
      'Das ergibt keine Länge von 0 bis 180°. Prüfe die Werte.',
    'minutes-out-of-range':
      'Die Minuten müssen 00 bis 59 sein. Prüfe die Werte.',
    'seconds-out-of-range':
      'Die Sekunden müssen 00 bis 59 sein. Prüfe die Werte.',
    'outside-swiss-grid':
      'Diese Zahlen liegen außerhalb der Landeskoordinaten. Prüfe Formel und Werte.',
    'outside-utm-zone':
      'Diese Zahlen liegen außerhalb der UTM-Zone. Prüfe Formel und Werte.',
    'bearing-out-of-range':
      'Die Peilung muss 0 bis 360° sein. Prüfe die Werte.',
    'distance-out-of-range':
      'Die Entfernung muss 0 bis 20.000 km sein. Prüfe die Werte.',
  },
};
