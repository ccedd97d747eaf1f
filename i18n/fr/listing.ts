import type {listing as source} from '../en/listing';
import type {Translation} from '../types';

export const listing: Translation<typeof source> = {
  paste: {
    title: 'Coller une description',
    subtitle: 'De la description au projet',
    label: 'Description',
    placeholder: 'Copiez la description de la cache et collez-la ici.',
    continue: 'Continuer',
    errors: {
      'empty-clipboard':
        'Le presse-papiers ne contient pas de texte. Copiez d’abord la description.',
      'too-long':
        'Texte non collé\u00a0: il compte {{amount, number}} caractères, pour une limite de {{limit, number}}. Ne copiez que la description.',
      'nothing-found':
        'Ni coordonnées ni questions trouvées. Vérifiez que vous avez copié toute la description.',
      'too-many-waypoints':
        'Ce texte contient {{amount}} coordonnées, pour une limite de {{limit}}. Collez une seule description à la fois.',
    },
  },
  examples: {
    title: 'Ce qui est reconnu',
    formulas: 'Formules et coordonnées',
    questions: 'La question de chaque variable',
    questionExample: 'A = nombre de marches\nCombien de bancs\u00a0? (B)',
    languages:
      'En français, en anglais et en allemand. Le texte reste sur ce téléphone.',
  },
  review: {
    title: 'Vérifier l’import',
    formulaCount_one: '{{count}} formule',
    formulaCount_many: '{{count}} formules',
    formulaCount_other: '{{count}} formules',
    questionCount_one: '{{count}} question',
    questionCount_many: '{{count}} questions',
    questionCount_other: '{{count}} questions',
    name: 'Nom du projet',
    waypoints: 'Étapes et finale',
    formula: 'Formule {{number}}',
    coordinates: 'Coordonnées {{number}}',
    roleOf: 'Rôle\u00a0: {{label}}',
    roles: {
      stage: 'Étape',
      final: 'Finale',
      skipped: 'Ignorer',
    },
    stageLimit:
      'Un projet compte au plus {{limit}} étapes. Les suivantes sont sur «\u00a0Ignorer\u00a0».',
    noFinal:
      'Il n’y a pas encore de finale. Vous pourrez ajouter sa formule dans le projet.',
    questions: 'Questions',
    question: 'Question pour {{name}}',
    noQuestion: 'Non trouvée. Vous pouvez l’ajouter.',
    calculated: '{{name}} sera calculé automatiquement.',
    notesLimit:
      'La description n’est pas reprise ici\u00a0: elle compte {{length, number}} caractères, pour une limite de {{maxLength, number}}.',
    tooLong:
      'À raccourcir\u00a0: {{length}} caractères, pour une limite de {{maxLength}}.',
    create: 'Créer le projet',
    errors: {
      'invalid-name': 'Donnez un nom au projet.',
      'notes-too-long': 'Les notes sont trop longues. Raccourcissez-les.',
      'formula-too-long':
        'Une formule est trop longue. Raccourcissez ou ignorez celle qui est signalée.',
      'question-too-long':
        'Une question est trop longue. Raccourcissez celle qui est signalée.',
      'too-many-stages': 'Il y a trop d’étapes. Ignorez-en quelques-unes.',
      'storage-full':
        'Il n’y a plus de place pour un projet. Supprimez un projet terminé.',
    },
  },
  discard: {
    title: 'Abandonner les modifications\u00a0?',
    message:
      'Aucun projet n’a encore été créé. La description collée est conservée.',
    cancel: 'Poursuivre',
    confirm: 'Abandonner',
  },
};
