import type {coordinates as source} from '../en/coordinates';
import type {Translation} from '../types';

export const coordinates: Translation<typeof source> = {
  formats: {
    dd: 'Degrés décimaux',
    dm: 'Degrés et minutes',
    dms: 'Degrés, minutes, secondes',
    lv95: 'Coordonnées suisses CH1903+',
    utm: 'UTM',
    mgrs: 'MGRS',
    lv03: 'Anciennes coordonnées suisses MN03',
    plusCode: 'Plus Code',
  },
  hemispheres: {
    N: 'Nord',
    S: 'Sud',
    E: 'Est',
    W: 'Ouest',
  },
  myLocation: 'Ma position',
  myLocationInto: 'Ma position\u00a0: {{fieldLabel}}',
  pasteInto: 'Coller\u00a0: {{fieldLabel}}',
  followsLocation: 'Suit votre position',
  typeInstead: 'Vous pouvez aussi saisir des coordonnées ici.',
  readAs: 'Lu comme {{coordinate}}',
  chooseCandidate: 'Touchez celles qui conviennent',
  nothingToPaste: 'Rien à coller. Copiez d’abord des coordonnées.',
  errors: {
    'empty-input': 'Saisissez des coordonnées.',
    'input-too-long':
      'Le texte dépasse {{maxLength}} caractères. Ne copiez que le passage avec les coordonnées.',
    'no-coordinate':
      'Coordonnées introuvables. Écrivez par exemple N 47 22.327 E 8 32.561.',
    'multiple-coordinates': 'Le texte contient plusieurs coordonnées.',
    'url-without-coordinate':
      'Cachette ne trouve pas de coordonnées dans ce lien. Ouvrez-le pour les y copier.',
    'contains-variables':
      'C’est encore une formule. Complétez les chiffres ou résolvez-la avec Multi-cache.',
    'malformed-number':
      'Un nombre a un point ou une espace en trop. Écrivez-le comme 47° 22.327.',
    'incomplete-coordinate':
      'Les coordonnées sont incomplètes. Ajoutez les derniers chiffres.',
    'mixed-notation':
      'La latitude et la longitude n’ont pas le même format. Manque-t-il un nombre\u00a0?',
    'missing-latitude': 'Il manque la latitude (N ou S).',
    'missing-longitude': 'Il manque la longitude (E ou W).',
    'duplicate-axis': 'Il faut N ou S pour une moitié, E ou W pour l’autre.',
    'wrong-axis': 'Cette valeur va dans l’autre champ.',
    'latitude-out-of-range': 'La latitude ne peut pas dépasser 90°.',
    'longitude-out-of-range': 'La longitude ne peut pas dépasser 180°.',
    'minutes-out-of-range': 'Les minutes doivent être inférieures à 60.',
    'seconds-out-of-range': 'Les secondes doivent être inférieures à 60.',
    'ambiguous-decimal-comma':
      'Un nombre ou deux\u00a0? Ajoutez la longitude ou une espace après la virgule.',
    'ambiguous-hemisphere':
      'O signifie «\u00a0ouest\u00a0» en français, mais «\u00a0Ost\u00a0» (est) en allemand. Lequel choisir\u00a0?',
    'ambiguous-sign': 'Le tiret peut être un signe moins ou un séparateur.',
    'conflicting-sign':
      'Il y a à la fois un point cardinal et un signe moins. N’en gardez qu’un.',
    'missing-hemisphere': 'Il manque N, S, E ou W à l’une des moitiés.',
    'outside-swiss-grid': 'Hors de la grille suisse',
    'outside-utm-grid': 'Trop près du pôle pour cette grille',
    'invalid-grid-zone':
      'Les nombres ne correspondent pas à cette zone. Vérifiez la zone et ses lettres.',
    'short-plus-code':
      'Saisissez le Plus Code complet, avec huit caractères avant le +.',
  },
};
