import type {common as source} from '../en/common';
import type {Translation} from '../types';

export const common: Translation<typeof source> = {
  tabs: {
    location: 'Position',
    convert: 'Convertir',
    codeTables: 'Codes',
    tools: 'Outils',
    info: 'Infos',
  },
  back: 'Retour',
  cancel: 'Annuler',
  clear: 'Effacer',
  clearSearch: 'Effacer la recherche',
  close: 'Fermer',
  closeSheetHint: 'Revient à l’écran précédent',
  copied: 'Copié',
  copy: 'Copier',
  copyValue: 'Copier\u00a0: {{label}}',
  done: 'Terminé',
  example: 'ex. {{example}}',
  go: 'Y aller',
  hideKeyboard: 'Masquer le clavier',
  map: 'Carte',
  paste: 'Coller',
  result: 'Résultat',
  retry: 'Réessayer',
  share: 'Partager',
  textTooLong:
    'Texte non ajouté\u00a0: cela ferait {{length}} caractères, pour une limite de {{maxLength}}.',
  externalActionFailed: 'Aucune app de ce téléphone n’a pu l’ouvrir.',
  storage: {
    writeFailed:
      'Vos modifications ne sont pas encore enregistrées. Vérifiez l’espace libre du téléphone.',
    readFailed:
      'Vos données n’ont pas pu être chargées. Rien n’a été supprimé.',
    corrupt:
      'Une partie de vos données était endommagée. Le reste est chargé, et la partie endommagée est conservée sur ce téléphone.',
  },
  crash: {
    title: 'Un problème est survenu',
    message:
      'Cet écran a rencontré une erreur. Vos projets et vos réglages ne sont pas touchés.',
    restart: 'Relancer',
    copyDetails: 'Copier les détails',
  },
};
