import {renderPigpen} from '../../renderers/boxes';
import type {CodeTableDefinition} from '../../types';

export const GRIDS_TABLES: CodeTableDefinition[] = [
  {
    id: 'pigpen',
    category: 'ciphers',
    name: {
      en: 'Pigpen',
      de: 'Freimaurer-Code (Pigpen)',
      fr: 'Chiffre des francs-maçons',
    },
    aliases: {
      en: ['Freemason cipher', 'masonic', 'tic-tac-toe'],
      de: ['Freimaureralphabet', 'Kästchencode', 'Winkelschrift'],
      fr: ['Pigpen', 'parc à cochons', 'maçonnique'],
    },
    source: 'Masonic cipher',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'K', 'T'],
    renderGlyph: renderPigpen,
    mapping: `
      A=RB B=RBL C=BL D=TRB E=TRBL F=TBL G=TR H=TRL I=TL J=RB. K=RBL. L=BL.
      M=TRB. N=TRBL. O=TBL. P=TR. Q=TRL. R=TL. S=v T=> U=< V=^ W=v. X=>. Y=<.
      Z=^.
    `,
  },
  {
    id: 'pigpen-alternating',
    category: 'ciphers',
    name: {
      en: 'Pigpen (grid, X, grid, X)',
      de: 'Freimaurer-Code (Gitter, X, Gitter, X)',
      fr: 'Francs-maçons (grille, X, grille, X)',
    },
    aliases: {
      en: ['Freemason cipher', 'masonic'],
      de: ['Pigpen', 'Kästchencode'],
      fr: ['Pigpen', 'parc à cochons', 'maçonnique'],
    },
    note: {
      en: 'The X runs clockwise here. Some charts order it top, left, right, bottom.',
      de: 'Das X läuft hier im Uhrzeigersinn. Manche Tabellen ordnen es oben, links, rechts, unten.',
      fr: 'Le X se lit ici dans le sens horaire. Certaines tables suivent l’ordre haut, gauche, droite, bas.',
    },
    source: 'Masonic cipher, second common key',
    verifiedAgainst: 'GC Wizard',
    preview: ['E', 'J', 'N'],
    renderGlyph: renderPigpen,
    mapping: `
      A=RB B=RBL C=BL D=TRB E=TRBL F=TBL G=TR H=TRL I=TL J=v K=< L=^ M=> N=RB.
      O=RBL. P=BL. Q=TRB. R=TRBL. S=TBL. T=TR. U=TRL. V=TL. W=v. X=<. Y=^. Z=>.
    `,
  },
  {
    id: 'pigpen-three-grids',
    category: 'ciphers',
    name: {
      en: 'Pigpen (three grids)',
      de: 'Freimaurer-Code (drei Gitter)',
      fr: 'Francs-maçons (trois grilles)',
    },
    aliases: {
      en: ['Freemason cipher', 'masonic'],
      de: ['Pigpen', 'Kästchencode'],
      fr: ['Pigpen', 'parc à cochons', 'maçonnique'],
    },
    source: 'Masonic cipher, key without the X',
    verifiedAgainst: 'https://www.liquisearch.com/pigpen_cipher/variants',
    preview: ['B', 'N', 'X'],
    renderGlyph: renderPigpen,
    mapping: `
      A=RB B=RBL C=BL D=TRB E=TRBL F=TBL G=TR H=TRL I=TL J=RB. K=RBL. L=BL.
      M=TRB. N=TRBL. O=TBL. P=TR. Q=TRL. R=TL. S=RB.. T=RBL.. U=BL.. V=TRB..
      W=TRBL.. X=TBL.. Y=TR.. Z=TRL.. &=TL..
    `,
  },
];
