import type {multiCache as source} from '../en/multiCache';
import type {Translation} from '../types';

export const multiCache: Translation<typeof source> = {
  title: 'Multi-cache',
  storageFull:
    'Non enregistré\u00a0: vos projets ont atteint la limite de 1,9 Mo. Supprimez un projet terminé.',
  card: {
    empty: 'Notez les valeurs, obtenez la finale',
    summary_one: '{{count}} projet · {{name}}',
    summary_many: '{{count}} projets · {{name}}',
    summary_other: '{{count}} projets · {{name}}',
  },
  list: {
    subtitle: 'Vos projets',
    new: 'Nouveau projet',
    start: 'Créer un projet',
    emptyTitle: 'Aucun projet',
    emptyMessage:
      'Saisissez la formule, notez chaque valeur en chemin, et la finale s’affiche.',
    progress: '{{foundCount}} sur {{total}}',
  },
  deletion: {
    title: 'Supprimer «\u00a0{{name}}\u00a0»\u00a0?',
    named: 'Supprimer {{name}}',
    project: 'Supprimer le projet',
    projectMessage:
      'Sa formule, ses valeurs et ses notes seront effacées de ce téléphone.',
    stage: 'Supprimer l’étape',
    stageMessage:
      'Sa formule sera effacée. Les valeurs restent dans le projet.',
    keep: 'Garder',
    delete: 'Supprimer',
  },
  project: {
    defaultName: 'Nouvelle multi',
    menu: 'Menu du projet',
    name: 'Nom',
    notes: 'Notes',
    notesPlaceholder: 'Indices, parking, choses à compter',
    autosave: 'Enregistré au fil de la saisie',
    someFound_one: 'Valeur trouvée\u00a0: {{foundCount}} sur {{count}}',
    someFound_many: 'Valeurs trouvées\u00a0: {{foundCount}} sur {{count}}',
    someFound_other: 'Valeurs trouvées\u00a0: {{foundCount}} sur {{count}}',
    allFound_one: 'Valeur trouvée',
    allFound_many: 'Les {{count}} valeurs sont trouvées',
    allFound_other: 'Les {{count}} valeurs sont trouvées',
  },
  status: {
    error: 'Erreur',
    pending: 'Manque\u00a0: {{names}}',
    incomplete: 'Incomplet',
    ambiguous: 'Lecture à choisir',
    flagged: 'Décimales à vérifier',
    solved: 'Résolu',
  },
  result: {
    none: 'Pas encore de coordonnées',
    emptyHint:
      'Saisissez ou collez la formule telle qu’elle figure dans la description.',
    errorHint: 'Vérifiez le passage marqué de la formule et ses valeurs.',
    pick: {
      'too-few-decimals':
        'Les minutes ont moins de trois décimales. Choisissez la bonne lecture.',
      'too-many-decimals':
        'Les décimales dépassent 999. Soit la retenue passe aux minutes, soit une valeur est fausse. Choisissez la bonne lecture.',
    },
    confirm: {
      'too-few-decimals':
        'Les minutes n’ont pas de décimales. Complétez la formule, ou cochez le résultat pour l’utiliser quand même.',
      'too-many-decimals':
        'Les minutes ont plus de trois décimales. Vérifiez les valeurs, ou cochez le résultat pour l’utiliser quand même.',
    },
    'missing-longitude':
      'La carte a aussi besoin de la longitude. Ajoutez-la à la formule.',
    'missing-latitude':
      'La carte a aussi besoin de la latitude. Ajoutez-la à la formule.',
    'ambiguous-hemisphere': 'Indiquez d’abord si O signifie est ou ouest.',
  },
  formula: {
    label: 'Formule',
    finalLabel: 'Formule de la finale',
    stageLabel: 'Formule ou coordonnées',
    readAs: '{{text}} a été lu comme {{digits}}.',
    readAsDigits: '{{text}} est lu comme des chiffres accolés.',
    makeProduct: 'Remplacer par {{productText}}',
  },
  variables: {
    ofFormula: 'Variables de la formule',
    ofProject: 'Variables des étapes',
    ofStage: 'Variables de l’étape',
    others: 'Autres variables',
    showAll: 'Afficher A–Z',
    showFewer: 'Réduire',
    valueOf: 'Valeur de {{name}}',
    addQuestion: 'Ajouter la question de {{name}}',
    error: '{{name}}\u00a0: {{message}}',
  },
  keypad: {
    open: 'Calculatrice',
    keyboard: 'Clavier',
    backspace: 'Retour arrière',
    calculate: 'Calculer',
    space: 'Espace',
    nothingToCalculate: 'Aucun calcul complet à l’endroit du curseur.',
  },
  word: {
    open: 'Depuis un mot',
    title: 'Variable {{name}}',
    subtitle: 'Une valeur tirée d’un mot ou d’un nombre',
    question: 'Question',
    questionPlaceholder: 'Ce que demande la description',
    text: 'Mot ou nombre',
    textPlaceholder: 'Comme sur le panneau',
    method: 'Que compter',
    methods: {
      letterSum: 'Somme des lettres',
      digitSum: 'Somme des chiffres',
      digitalRoot: 'Racine numérique',
      length: 'Longueur',
    },
    source: '{{method}} de «\u00a0{{text}}\u00a0»',
  },
  stages: {
    title: 'Étapes',
    add: 'Ajouter une étape',
    limit: 'Un projet contient au plus {{limit}} étapes.',
    showOnMap: 'Tout sur la carte',
    final: 'Finale',
    numbered: 'Étape {{number}}',
    position: 'Étape {{number}} sur {{total}}',
    distance: 'À {{distance}} de l’étape {{number}}',
    name: 'Nom de l’étape',
    kind: 'Type d’étape',
    kinds: {
      template: 'Formule',
      projection: 'Projection',
    },
  },
  projection: {
    origin: 'Départ',
    noOrigin: 'Choisir une étape',
    needsEarlierStage:
      'Une projection part d’une étape précédente. Saisissez ici les coordonnées de départ, puis ajoutez la projection comme étape suivante.',
    bearing: 'Azimut en degrés',
    distance: 'Distance',
    unit: 'Unité de la distance',
    hint: 'Le point s’affiche dès que le départ, l’azimut et la distance sont connus.',
  },
  search: {
    title: 'Valeurs manquantes',
    open: 'Chercher les valeurs manquantes',
    starting: 'Recherche…',
    count_one: '{{count, number}} candidat',
    count_many: '{{count, number}} candidats',
    count_other: '{{count, number}} candidats',
    status: {
      running:
        '{{percent}}\u00a0% des {{total, number}} combinaisons vérifiées',
      cancelled: 'Annulé à {{percent}}\u00a0%. Il peut y en avoir d’autres.',
      finished: 'Combinaisons vérifiées\u00a0: {{total, number}}',
    },
    noMatch: 'Élargissez les plages ou la distance, et vérifiez vos valeurs.',
    incomplete:
      'Complétez les plages et les filtres ci-dessous pour voir les candidats.',
    restart: 'Relancer',
    mapFirst: 'Les {{limit}} premiers sur la carte',
    unknowns: 'De combien chaque valeur peut déplacer le résultat',
    displacement: '{{name}}\u00a0: au plus {{distance}}',
    severalReadings:
      'Certains résultats ont moins de trois décimales. Chacune de leurs lectures est un candidat.',
    invalidCombinations:
      'Certaines combinaisons donnent un nombre négatif, une fraction ou trop de chiffres. Elles sont écartées.',
    min: 'De',
    max: 'À',
    minOf: 'Valeur minimale de {{name}}',
    maxOf: 'Valeur maximale de {{name}}',
    invalidRange:
      'Il faut pour {{name}} deux entiers de 0 à {{limit}}, le plus petit en premier.',
    tooManyCombinations:
      'Cela dépasse {{limit, number}} combinaisons. Réduisez une plage.',
    filters: 'Affiner (facultatif)',
    noFilter: 'Libre',
    checksum: 'Somme de contrôle',
    invalidChecksum: 'Saisissez un nombre entier.',
    checksumKind: 'La somme porte sur',
    allDigits: 'Tous les chiffres',
    radius: 'Distance max.',
    center: 'Depuis ce point',
    pick: 'Touchez un candidat pour reprendre ses valeurs',
    pickFromFirst:
      'Les {{limit}} premiers. Touchez-en un pour reprendre ses valeurs',
    filledIn: 'Valeurs reprises\u00a0: {{values}}',
    backToFormula: 'Retour à la formule',
    unavailable: {
      'no-position': {
        title: 'La formule est incomplète',
        message:
          'Il faut une formule valide, avec une latitude et une longitude est ou ouest.',
      },
      'no-unknown': {
        title: 'Il ne manque rien',
        message:
          'Si vous doutez d’une valeur, effacez-la et relancez la recherche.',
      },
      'too-many-unknowns': {
        title: 'Il manque trop de valeurs',
        message: 'La recherche accepte jusqu’à six variables vides.',
      },
      'invalid-variable': {
        title: 'Une valeur est erronée',
        message: 'Corrigez la valeur marquée ou effacez-la.',
      },
    },
  },
  errors: {
    'empty-input': 'Saisissez une formule.',
    'too-long': 'Une formule compte au plus 200 caractères.',
    'unexpected-character':
      'Un caractère n’a pas sa place ici. Calculez avec des chiffres, A–Z, + - × ÷ et des parenthèses.',
    'unbalanced-brackets':
      'Une parenthèse n’a pas son pendant. Ajoutez-le ou retirez-la.',
    'empty-expression':
      'Ces parenthèses sont vides. Remplissez-les ou retirez-les.',
    'missing-operand':
      'Il manque un nombre ou une lettre à côté de + - × ou ÷.',
    'missing-operator':
      'Il manque un signe entre deux valeurs. Ajoutez + - × ou ÷.',
    'ambiguous-separator':
      'Milliers ou décimales\u00a0? Écrivez 1250 ou 1,2500, et non 1.250.',
    'unrecognized-layout':
      'Ce ne sont pas encore des coordonnées. Suivez le modèle N 47° 22.ABC E 008° 32.DEF.',
    'missing-variable': 'Il manque encore une valeur.',
    'circular-reference':
      'Cette valeur dépend d’elle-même. Saisissez un nombre.',
    'division-by-zero': 'Division par zéro. Vérifiez les valeurs.',
    'negative-result': 'Le résultat est négatif. Vérifiez les valeurs.',
    'fractional-result': 'Le résultat n’est pas entier. Vérifiez les valeurs.',
    'number-too-large':
      'Ce nombre est trop grand. Utilisez au plus 15 chiffres.',
    'exponent-out-of-range': 'Un exposant doit être un entier de 0 à 32.',
    'latitude-out-of-range':
      'Ce n’est pas une latitude de 0 à 90°. Vérifiez les valeurs.',
    'longitude-out-of-range':
      'Ce n’est pas une longitude de 0 à 180°. Vérifiez les valeurs.',
    'minutes-out-of-range':
      'Les minutes vont de 00 à 59. Vérifiez les valeurs.',
    'seconds-out-of-range':
      'Les secondes vont de 00 à 59. Vérifiez les valeurs.',
    'outside-swiss-grid':
      'Ces nombres sont hors de la grille suisse. Vérifiez la formule et ses valeurs.',
    'outside-utm-zone':
      'Ces nombres sont hors de la zone UTM. Vérifiez la formule et ses valeurs.',
    'bearing-out-of-range': 'L’azimut va de 0 à 360°. Vérifiez les valeurs.',
    'distance-out-of-range':
      'La distance va de 0 à 20\u00a0000 km. Vérifiez les valeurs.',
  },
};
