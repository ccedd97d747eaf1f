import {renderTapGroups} from '../../renderers/dots';
import {renderLattice, renderSlashes} from '../../renderers/strokeRows';
import type {CodeTableDefinition} from '../../types';

export const STROKES_TABLES: CodeTableDefinition[] = [
  {
    id: 'tap-code',
    category: 'ciphers',
    name: {en: 'Tap code', de: 'Klopfcode', fr: 'Code frappé (tap code)'},
    aliases: {
      en: ['knock code', 'prisoners', 'Polybius'],
      de: ['Klopfzeichen', 'Gefängnis', 'Polybius'],
      fr: ['prisonniers', 'coups', 'Polybe'],
    },
    note: {
      en: 'C and K share a place here. Some charts merge I and J instead.',
      de: 'C und K teilen sich hier ein Feld. Manche Tabellen legen stattdessen I und J zusammen.',
      fr: 'C et K partagent ici une case. Certaines tables regroupent plutôt I et J.',
    },
    source: 'Prisoners’ 5 × 5 knock code',
    verifiedAgainst:
      'https://docs.rs/hc-encoding/1.6.0/src/hc_encoding/tapcode.rs.html',
    preview: ['A', 'B', 'F'],
    renderGlyph: renderTapGroups,
    mapping: `
      A=1,1 B=1,2 C/K=1,3 D=1,4 E=1,5 F=2,1 G=2,2 H=2,3 I=2,4 J=2,5 L=3,1 M=3,2
      N=3,3 O=3,4 P=3,5 Q=4,1 R=4,2 S=4,3 T=4,4 U=4,5 V=5,1 W=5,2 X=5,3 Y=5,4
      Z=5,5
    `,
  },
  {
    id: 'tomtom',
    category: 'ciphers',
    name: {en: 'Tom-Tom code', de: 'Tomtom-Code', fr: 'Code Tom-Tom'},
    aliases: {
      en: ['slashes', 'backslashes'],
      de: ['Schrägstriche'],
      fr: ['barres obliques'],
    },
    source: 'Puzzle code of unknown origin',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'E', 'J'],
    renderGlyph: renderSlashes,
    mapping: `
      A=S B=SS C=SSS D=SSSS E=SB F=SSB G=SSSB H=SBB I=SBBB J=BS K=BBS L=BBBS
      M=BSS N=BSSS O=SBS P=SSBS Q=SBBS R=SBSS S=BSB T=BBSB U=BSSB V=BSBB W=SSBB
      X=BBSS Y=BSBS Z=SBSB
    `,
  },
  {
    id: 'slash-and-pipe',
    category: 'ciphers',
    name: {en: 'Slash and pipe', de: 'Slash and Pipe', fr: 'Slash and pipe'},
    aliases: {
      en: ['strokes', 'backslashes'],
      de: ['Schrägstriche', 'Striche'],
      fr: ['barres obliques', 'traits'],
    },
    source: 'Puzzle code of unknown origin',
    verifiedAgainst: 'GC Wizard',
    preview: ['B', 'D', 'I'],
    renderGlyph: renderSlashes,
    mapping: `
      A=P B=PB C=PP D=PS E=B F=PPB G=PPP H=BB I=S J=PBB K=SSPP K=PPSS L=PBS
      M=PBP N=PSP O=PPSP P=PBPB Q=SB R=BS S=SP T=PSS U=SS V=PPBB W=BSPP X=PPS
      Y=PPPB Z=PPPP
    `,
  },
  {
    id: 'chinese-code',
    category: 'ciphers',
    name: {
      en: 'Chinese code (lines)',
      de: 'Chinesischer Code (Striche)',
      fr: 'Code chinois (traits)',
    },
    aliases: {
      en: ['scouts', 'lattice'],
      de: ['Pfadfinder', 'Gitter'],
      fr: ['scouts', 'grille'],
    },
    source: 'Puzzle code of unknown origin',
    verifiedAgainst: 'GC Wizard',
    preview: ['B', 'G', 'L'],
    renderGlyph: renderLattice,
    mapping: `
      A=1,0 B=1,1 C=1,2 D=1,3 E=2,0 F=2,1 G=2,2 H=2,3 I=3,0 J=3,1 K=3,2 L=3,3
      M=3,4 N=3,5 O=4,0 P=4,1 Q=4,2 R=4,3 S=4,4 T=4,5 U=5,0 V=5,1 W=5,2 X=5,3
      Y=6,0 Z=6,1
    `,
  },
  {
    id: 'samurai-code',
    category: 'ciphers',
    name: {en: 'Samurai code', de: 'Samurai-Code', fr: 'Code samouraï'},
    aliases: {
      en: ['scouts', 'lines', 'lattice'],
      de: ['Pfadfinder', 'Striche', 'Gitter'],
      fr: ['scouts', 'traits', 'grille'],
    },
    source: 'Puzzle code of unknown origin',
    verifiedAgainst: 'GC Wizard',
    preview: ['C', 'H', 'J'],
    renderGlyph: renderLattice,
    mapping: `
      A=0,1 B=1,1 C=2,1 D=3,1 E=0,2 F=1,2 G=2,2 H=3,2 I=0,3 J=1,3 K=2,3 L=3,3
      M=4,3 N=5,3 O=0,4 P=1,4 Q=2,4 R=3,4 S=4,4 T=5,4 U=0,5 V=1,5 W=2,5 X=3,5
      Y=0,6 Z=1,6
    `,
  },
];
