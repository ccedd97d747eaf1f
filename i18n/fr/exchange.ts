import type {exchange as source} from '../en/exchange';
import type {Translation} from '../types';

export const exchange: Translation<typeof source> = {
  menu: 'Import et export',
  shareFailed:
    'Le fichier n’a pas pu être partagé. Vérifiez l’espace libre du téléphone.',
  gpx: {
    title: 'Partager en GPX',
    description_one: '{{count}} point résolu et vos notes',
    description_many: '{{count}} points résolus et vos notes',
    description_other: '{{count}} points résolus et vos notes',
    empty: 'Aucun point n’a encore de position certaine',
  },
  backup: {
    title: 'Sauvegarder',
    description_one: 'Enregistre {{count}} projet dans un fichier',
    description_many: 'Enregistre {{count}} projets dans un fichier',
    description_other: 'Enregistre {{count}} projets dans un fichier',
    empty: 'Aucun projet à sauvegarder',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    description: 'Ajoute ses projets et conserve les vôtres',
    copyName: '{{name}} (sauvegarde)',
    succeeded: 'Sauvegarde restaurée',
    added_one: '{{count}} projet ajouté',
    added_many: '{{count}} projets ajoutés',
    added_other: '{{count}} projets ajoutés',
    copied_one: '{{count}} projet ajouté en copie',
    copied_many: '{{count}} projets ajoutés en copie',
    copied_other: '{{count}} projets ajoutés en copie',
    copyReason:
      'La version de ce téléphone est différente\u00a0: vous avez donc les deux.',
    skipped_one: '{{count}} projet était déjà présent',
    skipped_many: '{{count}} projets étaient déjà présents',
    skipped_other: '{{count}} projets étaient déjà présents',
    failed: 'Rien n’a été restauré',
    unchanged: 'Vos projets sont inchangés.',
    chooseFile: 'Choisir un fichier',
    errors: {
      'empty-file':
        'Ce fichier est vide. S’il est dans le cloud, téléchargez-le d’abord.',
      'gpx-file':
        'C’est un fichier GPX, pas une sauvegarde. Le nom d’une sauvegarde se termine par .json.',
      'not-a-backup':
        'Ce n’est pas une sauvegarde de Cachette. Cherchez un fichier dont le nom commence par «\u00a0cachette-backup\u00a0».',
      'damaged-backup':
        'Cette sauvegarde est incomplète ou a été modifiée. Recopiez le fichier d’origine.',
      'wrong-encoding':
        'Cette sauvegarde a été enregistrée dans un autre encodage. Utilisez le fichier d’origine ou enregistrez-la en UTF-8.',
      'newer-version':
        'Cette sauvegarde vient d’une version plus récente de Cachette. Mettez d’abord l’app à jour.',
      'no-projects': 'Cette sauvegarde ne contient aucun projet.',
      'invalid-project':
        'Le projet «\u00a0{{name}}\u00a0» de cette sauvegarde a une valeur incorrecte dans «\u00a0{{field}}\u00a0». Corrigez-la ou utilisez le fichier d’origine.',
      'too-large':
        'Ce fichier dépasse {{megabytes}} Mo\u00a0: ce n’est pas une sauvegarde de Cachette.',
      'unreadable-file':
        'Le fichier n’a pas pu être lu comme du texte. Vérifiez que c’est une sauvegarde et qu’elle se trouve sur ce téléphone.',
      'storage-failed':
        'Vos projets ne peuvent être ni lus ni enregistrés pour l’instant. Touchez «\u00a0Réessayer\u00a0» en haut, puis recommencez.',
      'storage-full':
        'Il n’y a pas assez de place pour ces projets. Supprimez des projets terminés.',
    },
  },
};
