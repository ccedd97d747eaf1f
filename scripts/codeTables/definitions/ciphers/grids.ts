import {renderPigpen, renderRosicrucian} from '../../renderers/boxes';
import {renderTemplar} from '../../renderers/triangles';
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
  {
    id: 'rosicrucian',
    category: 'ciphers',
    name: {
      en: 'Rosicrucian cipher',
      de: 'Rosenkreuzer-Code',
      fr: 'Chiffre des Rose-Croix',
    },
    aliases: {
      en: ['Pigpen', 'nine cells'],
      de: ['Pigpen', 'Kästchencode'],
      fr: ['Pigpen', 'rosicrucien'],
    },
    source: 'Rosicrucian nine-cell cipher',
    verifiedAgainst: 'https://geratools.com/rosicrucian-cipher',
    preview: ['A', 'N', 'X'],
    renderGlyph: renderRosicrucian,
    mapping: `
      A=RB,left B=RB,centre C=RB,right D=RBL,left E=RBL,centre F=RBL,right
      G=BL,left H=BL,centre I=BL,right J=TRB,left K=TRB,centre L=TRB,right
      M=TRBL,left N=TRBL,centre O=TRBL,right P=TBL,left Q=TBL,centre R=TBL,right
      S=TR,left T=TR,centre U=TR,right V=TRL,left W=TRL,centre X=TRL,right
      Y=TL,left Z=TL,centre
    `,
  },
  {
    id: 'la-buse',
    category: 'ciphers',
    name: {
      en: 'La Buse pirate cipher',
      de: 'Piratencode von La Buse',
      fr: 'Chiffre de La Buse',
    },
    aliases: {
      en: ['Levasseur', 'Pigpen', 'treasure'],
      de: ['Levasseur', 'Pigpen', 'Schatz'],
      fr: ['Levasseur', 'Pigpen', 'pirate', 'cryptogramme'],
    },
    note: {
      en: 'This chart has no W, X or Y.',
      de: 'In dieser Tabelle fehlen W, X und Y.',
      fr: 'Cette table n’a ni W, ni X, ni Y.',
    },
    source: 'Cryptogram attributed to the pirate La Buse',
    verifiedAgainst: 'GC Wizard; O follows from the order of the pairs',
    renderGlyph: renderPigpen,
    mapping: `
      A/1=RB. B=RB C=RBL. D=RBL E/2=BL. F=BL G=TRB. H=TRB I/3=TRBL. J=TRBL
      K=TBL. L/6=TBL M/7=TR. N/8=TR O/4=TRL. P=TRL Q=TL. R/9=TL S=v. T=v U/5=<.
      V=< Z=^ Z=^.
    `,
  },
  {
    id: 'templar',
    category: 'ciphers',
    name: {
      en: 'Templar cipher',
      de: 'Templer-Code',
      fr: 'Chiffre des Templiers',
    },
    aliases: {
      en: ['Knights Templar', 'Maltese cross'],
      de: ['Tempelritter', 'Malteserkreuz'],
      fr: ['ordre du Temple', 'croix de Malte'],
    },
    note: {
      en: 'Some charts swap K and L.',
      de: 'Manche Tabellen vertauschen K und L.',
      fr: 'Certaines tables inversent K et L.',
    },
    source: 'Maltese-cross cipher attributed to the Knights Templar',
    verifiedAgainst: 'GC Wizard; crypyto, which swaps K and L',
    preview: ['A', 'L', 'U'],
    renderGlyph: renderTemplar,
    mapping: `
      A=cS B=cW C=cN D=cE E=tE F=tW G=tN H=tS I/J=kS K/L=kW L/K=kN M=kE N=x
      O=cS. P=cW. Q=cN. R=cE. S=tS. T=tW. U=tN. V=tE. W=kN. X=kS. Y=kW. Z=kE.
    `,
  },
];
