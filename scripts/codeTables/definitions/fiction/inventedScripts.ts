import {renderBoxLines} from '../../renderers/boxes';
import type {CodeTableDefinition} from '../../types';

export const INVENTED_SCRIPTS_TABLES: CodeTableDefinition[] = [
  {
    id: 'hobbit-runes',
    category: 'fiction',
    name: {
      en: 'Moon runes (The Hobbit)',
      de: 'Mondrunen (Der Hobbit)',
      fr: 'Runes lunaires (Le Hobbit)',
    },
    aliases: {
      en: ['Tolkien', 'dwarf runes', 'Thror’s map'],
      de: ['Tolkien', 'Zwergenrunen', 'Thrors Karte'],
      fr: ['Tolkien', 'runes des nains', 'carte de Thror'],
    },
    note: {
      en: 'The book draws P and Y differently.',
      de: 'Im Buch sehen P und Y anders aus.',
      fr: 'Le livre dessine P et Y différemment.',
    },
    source: 'Anglo-Saxon runes as used in The Hobbit',
    verifiedAgainst: 'Unicode character data, GC Wizard',
    credit: 'The Hobbit (J. R. R. Tolkien)',
    fontPackages: ['@fontsource/noto-sans-runic'],
    mapping: `
      A=16AB B=16D2 C=16B3 D=16DE E=16D6 F=16A0 G=16B7 H=16BB I/J=16C1 K=16F1
      L=16DA M=16D7 N=16BE O=16A9 P=16C8 Q=16B3+16B9 R=16B1 S=16CB T=16CF
      U/V=16A2 W=16B9 X=16C9 Y=16A3 Z=16E3 TH=16A6 EE=16DF NG=16DD EA=16E0
      ST=16E5 OO=16F3 SH=16F2
    `,
  },
  {
    id: 'hvd',
    category: 'fiction',
    name: {en: 'HVD script', de: 'HVD-Schrift', fr: 'Écriture HVD'},
    aliases: {
      en: ['horizontal vertical diagonal'],
      de: ['horizontal vertikal diagonal'],
      fr: ['horizontal vertical diagonal'],
    },
    source: 'Constructed script of unknown authorship',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderBoxLines,
    mapping: `
      A=Ru B=BLd C/K=TBL D=RBu E=Td F=Ld G=TRB H=RLu I/J=RB L=BL M=TRL N=RLd
      O=TRd P=TLu Q=Bu R=TL S=TBd T=TR U=RBL V=Lu W=Rd X=Bd Y=Tu Z=TBu
    `,
  },
];
