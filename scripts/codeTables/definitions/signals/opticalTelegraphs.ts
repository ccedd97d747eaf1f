import {renderShutters} from '../../renderers/panels';
import {renderChappe, renderSignalMast} from '../../renderers/semaphores';
import type {CodeTableDefinition} from '../../types';

export const OPTICAL_TELEGRAPHS_TABLES: CodeTableDefinition[] = [
  {
    id: 'chappe',
    category: 'signals',
    name: {
      en: 'Chappe telegraph',
      de: 'Chappe-Telegraf',
      fr: 'Télégraphe Chappe',
    },
    aliases: {
      en: ['optical telegraph', 'semaphore'],
      de: ['optischer Telegraph', 'Flügeltelegraf'],
      fr: ['télégraphe aérien', 'sémaphore'],
    },
    source: 'Popular letter chart for the Chappe telegraph',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderChappe,
    mapping: `
      A=W>N,E>N B=NW>NE,SE>NE C=N>E,S>E D=NE>SE,SW>SE E=W>S,E>S F=NW>SW,SE>SW
      G=N>W,S>W H=NE>NW,SW>NW I/J=W>S,E>N K=NW>SW,SE>NE L=N>W,S>E M=NE>NW,SW>SE
      N=W>N,E>S O=NW>NE,SE>SW P=N>E,S>W Q=NE>SE,SW>NW R=W>N,E S=NW>NE,SE T=N>E,S
      U=NE>SE,SW V=W,E>S W=NW,SE>SW X=N,S>W Y=NE,SW>NW Z=W,E>N &=NW,SE>NE
      1=N,S>E 2=NE,SW>SE 3=W>S,E 4=NW>SW,SE 5=N>W,S 6=NE>NW,SW 7=W,E 8=NW,SE
      9=N,S 0=NE,SW
    `,
  },
  {
    id: 'murray-shutter',
    category: 'signals',
    name: {
      en: 'Murray shutter telegraph',
      de: 'Murray-Klappentelegraf',
      fr: 'Télégraphe à volets de Murray',
    },
    aliases: {
      en: ['optical telegraph'],
      de: ['optischer Telegraph'],
      fr: ['télégraphe optique'],
    },
    source: 'Letter chart used by geocaching sites',
    verifiedAgainst: 'GC Wizard',
    hasLightBackground: true,
    preview: ['B', 'I', 'R'],
    renderGlyph: renderShutters,
    mapping: `
      A=0 B=135 C=123456 D=246 E=1234 F=1256 G=3456 H=2345 I=146 J=1346 K=235
      L=1456 M=1235 N=456 O=1236 P=124 Q=16 R=25 S=14 T=23 U=36 V=45 W=34 X=15
      Y=26 Z=12 0=1 1=3 2=5 3=2 4=4 5=12345 6=13456 7=12356 8=12456 9=12346 .=6
      ,=46
    `,
  },
  {
    id: 'murray-admiralty',
    category: 'signals',
    name: {
      en: 'Admiralty shutter telegraph',
      de: 'Klappentelegraf der Admiralität',
      fr: 'Télégraphe à volets de l’Amirauté',
    },
    aliases: {
      en: ['Murray', 'Roucoux', 'optical telegraph'],
      de: ['Murray', 'Roucoux', 'optischer Telegraph'],
      fr: ['Murray', 'Roucoux', 'télégraphe optique'],
    },
    source: 'Roucoux’s chart of the Murray telegraph',
    verifiedAgainst: 'GC Wizard',
    hasLightBackground: true,
    renderGlyph: renderShutters,
    mapping: `
      A=23456 B=13456 C=12456 D=12356 E=12346 F=12345 G=1 H=2 I/J=3 K=4 L=5 M=6
      N=35 O=1235 P=15 Q=1345 R=13 S=1356 T=1246 U/V=46 W=2346 X=26 Y=2456 Z=24
    `,
  },
  {
    id: 'prussian-telegraph',
    category: 'signals',
    name: {
      en: 'Prussian optical telegraph',
      de: 'Preußischer optischer Telegraf',
      fr: 'Télégraphe optique prussien',
    },
    aliases: {
      en: ['Berlin', 'Koblenz', 'semaphore'],
      de: ['Berlin', 'Koblenz', 'Telegraph'],
      fr: ['Berlin', 'Coblence', 'sémaphore'],
    },
    source: 'Code of the Berlin–Koblenz line',
    verifiedAgainst: 'GC Wizard',
    preview: ['C', 'M', 'T'],
    renderGlyph: renderSignalMast,
    mapping: `
      A=-,NW,- B=-,E,- C=W,NW+NE,- D=-,-,NW E=NE,NW,NW F=-,SE,NW G=-,NE,NW
      H=NE,W+NE,NW I/J=NE,SW+NE,NW K=E,W,W L=SW+NE,SE,W M=-,SW+NE,W N=W+NE,NW,SW
      O=NE,E,SW P=E,W+NE,SW Q=W,NW,SE R=W+NE,NW,SE S=SW+NE,SW,SE T=W+NE,SW+NE,SE
      U=-,E,E V=E,NW+NE,E W=W+NE,-,NE X=NE,W,NE Y=W,SW,NE Z=SW+NE,SW,NE 0=-,-,-
      1=NE,-,NW+NE 2=E,-,NW+NE 3=SE,-,NW+NE 4=SW,-,NW+NE 5=W,-,NW+NE
      6=NW,-,NW+NE 7=NW+NE,-,NW+NE 8=NW+E,-,NW+NE 9=NW+SE,-,NW+NE
    `,
  },
  {
    id: 'popham-telegraph',
    category: 'signals',
    name: {
      en: 'Popham semaphore',
      de: 'Popham-Semaphor',
      fr: 'Sémaphore de Popham',
    },
    aliases: {
      en: ['optical telegraph', 'mast'],
      de: ['optischer Telegraf', 'Mast'],
      fr: ['télégraphe optique', 'mât'],
    },
    source: 'Popham’s two-arm semaphore',
    verifiedAgainst: 'GC Wizard',
    preview: ['H', 'M', 'W'],
    renderGlyph: renderSignalMast,
    mapping: `
      A=-,SW B=-,W C=-,NW D=-,NE E=-,E F=-,SE G=SW,E H=SW,SE I=W,SW J=W,W K=W,NW
      L=W,NE M=W,E N=W,SE O=NW,SW P=NW,W Q=NW,NW R=NW,NE S=NW,E T=NW,SE U=NE,SW
      V=NE,W W=NE,NW X=NE,NE Y=NE,E Z=NE,SE 0=SW,NE 1=SW,- 2=W,- 3=NW,- 4=NE,-
      5=E,- 6=SE,- 7=SW,SW 8=SW,W 9=SW,NW
    `,
  },
];
