import type {info as source} from '../en/info';
import type {Translation} from '../types';

export const info: Translation<typeof source> = {
  title: 'Infos',
  subtitle: 'Réglages et à propos de Cachette',
  lengthUnit: {label: 'Unité de longueur', m: 'Mètres', ft: 'Pieds'},
  mapResolution: {
    label: 'Résolution de la carte',
    low: 'Basse',
    normal: 'Normale',
    high: 'Haute',
    hint: 'Plus elle est haute, plus la carte est fine et consomme de données.',
  },
  language: {label: 'Langue', system: 'Système'},
  rate: {
    title: 'Noter l’app',
    storeTitle: 'Ouvrir la page du store',
    storeDescription:
      'Pas de fenêtre de notation\u00a0? Vous pouvez y noter Cachette.',
  },
  support: 'Assistance',
  privacySummary:
    'Ni compte ni pistage. Seules les tuiles de la carte viennent d’Internet.',
  version: 'Version {{version}}',
  licenses: {
    title: 'Licences libres',
    subtitle: 'Bibliothèques et polices de l’app',
  },
  legal: {
    title: 'Mentions légales',
    subtitle: 'Confidentialité, crédits et licences',
    privacy: {
      title: 'Confidentialité',
      text: 'Cachette fonctionne sans compte, sans publicité ni mesure d’audience, et ne collecte aucune donnée. Vos projets, réglages et saisies restent sur ce téléphone. Votre position n’est utilisée que lorsque l’app est ouverte, et le presse-papiers n’est lu que si vous touchez Coller.',
    },
    tiles: {
      title: 'Ce que révèle la carte',
      text: 'La carte charge ses tuiles depuis swisstopo ou OpenStreetMap. Ce serveur voit votre adresse IP, le nom et la version de l’app, ainsi que la zone affichée, souvent celle où vous êtes. Carte fermée, Cachette n’envoie rien.',
    },
    maps: {
      title: 'Cartes',
      text: 'Carte nationale et chemins de randonnée suisses\u00a0: ©\u00a0swisstopo. Carte du monde\u00a0: ©\u00a0les contributeurs d’OpenStreetMap, sous licence Open Database.',
      swisstopoTerms: 'Conditions de swisstopo',
      osmCopyright: 'Droits d’auteur d’OpenStreetMap',
      osmFix: 'Signaler une erreur de carte',
    },
    data: {
      title: 'Données',
      text: 'Les altitudes reposent sur le géoïde EGM96 (NASA et NGA), la boussole sur le World Magnetic Model (NOAA et BGS). Les statistiques de lettres du décodage automatique proviennent d’OpenSubtitles 2024 (OPUS, Helsinki-NLP), sous licence ODC-BY.',
    },
    scripts: {
      title: 'Écritures et ayants droit',
      text: 'Ces écritures appartiennent à leurs ayants droit, qui ne sont pas liés à Cachette. L’app ne contient aucun de leurs visuels.',
    },
    fonts: {
      title: 'Polices',
      text: 'L’app est composée en Figtree et JetBrains Mono, toutes deux sous licence SIL Open Font. Certaines tables reprennent les tracés de ces polices\u00a0:',
    },
    safety: {
      title: 'Sur le terrain',
      text: 'Les positions, les cartes et les résultats peuvent être faux, et la flèche ignore falaises, cours d’eau et propriétés privées. Jugez le terrain par vous-même.',
    },
  },
};
