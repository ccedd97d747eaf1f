import type {listing as source} from '../en/listing';
import type {Translation} from '../types';

export const listing: Translation<typeof source> = {
  paste: {
    title: 'Listing einfügen',
    subtitle: 'Vom Listing zum Projekt',
    label: 'Listing',
    placeholder: 'Kopiere die Beschreibung des Caches und füge sie hier ein.',
    continue: 'Weiter',
    errors: {
      'empty-clipboard':
        'In der Zwischenablage ist kein Text. Kopiere zuerst das Listing.',
      'too-long':
        'Nicht eingefügt: Der Text hat {{amount, number}} Zeichen, erlaubt sind {{limit, number}}. Kopiere nur die Beschreibung.',
      'nothing-found':
        'Keine Koordinaten oder Fragen gefunden. Prüfe, ob du die ganze Beschreibung kopiert hast.',
      'too-many-waypoints':
        'Der Text enthält {{amount}} Koordinaten, erlaubt sind {{limit}}. Füge jedes Listing einzeln ein.',
    },
  },
  examples: {
    title: 'Das wird erkannt',
    formulas: 'Formeln und Koordinaten',
    questions: 'Die Frage zu jeder Variable',
    questionExample: 'A: Anzahl der Stufen\nWie viele Bänke? (B)',
    languages:
      'Versteht Deutsch, Englisch und Französisch. Der Text bleibt auf diesem Handy.',
  },
  review: {
    title: 'Listing prüfen',
    formulaCount_one: '{{count}} Formel',
    formulaCount_other: '{{count}} Formeln',
    questionCount_one: '{{count}} Frage',
    questionCount_other: '{{count}} Fragen',
    name: 'Projektname',
    waypoints: 'Stationen und Final',
    formula: 'Formel {{number}}',
    coordinates: 'Koordinaten {{number}}',
    roleOf: 'Verwendung von {{label}}',
    roles: {
      stage: 'Station',
      final: 'Final',
      skipped: 'Weglassen',
    },
    stageLimit:
      'Ein Projekt fasst {{limit}} Stationen. Die übrigen stehen auf „Weglassen“.',
    noFinal:
      'Es gibt noch kein Final. Du kannst seine Formel im Projekt ergänzen.',
    questions: 'Fragen',
    question: 'Frage zu {{name}}',
    noQuestion: 'Keine gefunden. Du kannst sie ergänzen.',
    calculated: '{{name}} wird automatisch berechnet.',
    notesLimit:
      'Das Listing steht nicht in den Notizen: Es hat {{length, number}} Zeichen, Platz ist für {{maxLength, number}}.',
    tooLong:
      'Bitte kürzen: Das sind {{length}} Zeichen, erlaubt sind {{maxLength}}.',
    create: 'Projekt anlegen',
    errors: {
      'invalid-name': 'Gib dem Projekt einen Namen.',
      'notes-too-long': 'Die Notizen sind zu lang. Kürze sie.',
      'formula-too-long':
        'Eine Formel ist zu lang. Kürze die markierte oder lass sie weg.',
      'question-too-long': 'Eine Frage ist zu lang. Kürze die markierte.',
      'too-many-stages': 'Das sind zu viele Stationen. Lass einige weg.',
      'storage-full':
        'Für ein weiteres Projekt ist kein Platz. Lösche ein abgeschlossenes.',
    },
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message:
      'Es wurde noch kein Projekt angelegt. Das eingefügte Listing bleibt erhalten.',
    cancel: 'Weiter bearbeiten',
    confirm: 'Verwerfen',
  },
};
