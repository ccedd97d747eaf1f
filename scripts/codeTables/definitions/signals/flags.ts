import {renderFlag} from '../../renderers/flags';
import {renderFlagSemaphore} from '../../renderers/semaphores';
import type {CodeTableDefinition} from '../../types';

export const FLAGS_TABLES: CodeTableDefinition[] = [
  {
    id: 'semaphore',
    category: 'signals',
    name: {en: 'Flag semaphore', de: 'Winkeralphabet', fr: 'Sémaphore à bras'},
    aliases: {
      en: ['flags', 'arms', 'clock hands', 'Pasley'],
      de: ['Semaphor', 'Flaggen', 'Uhrzeiger', 'Pasley'],
      fr: ['drapeaux', 'fanions', 'aiguilles', 'Pasley'],
    },
    note: {
      en: '# switches to digits and J back to letters.',
      de: '# schaltet auf Ziffern um, J zurück auf Buchstaben.',
      fr: '# passe aux chiffres et J revient aux lettres.',
    },
    source: 'International flag semaphore',
    verifiedAgainst: 'GC Wizard',
    digitSigns: {numberSign: '#', letterSign: 'J', endsAtNonDigit: false},
    preview: ['R', 'U', 'N'],
    renderGlyph: renderFlagSemaphore,
    mapping: `
      A/1=SW,S B/2=W,S C/3=NW,S D/4=N,S E/5=S,NE F/6=S,E G/7=S,SE H/8=W,SW
      I/9=NW,SW J=N,E K/0=SW,N L=SW,NE M=SW,E N=SW,SE O=W,NW P=W,N Q=W,NE R=W,E
      S=W,SE T=NW,N U=NW,NE V=N,SE W=NE,E X=NE,SE Y=NW,E Z=SE,E #=N,NE
    `,
  },
  {
    id: 'signal-flags',
    category: 'signals',
    name: {
      en: 'Maritime flags',
      de: 'Flaggenalphabet',
      fr: 'Pavillons maritimes',
    },
    aliases: {
      en: ['signal flags', 'nautical', 'ship', 'pennants'],
      de: ['Signalflaggen', 'Seefahrt', 'Schiff', 'Wimpel'],
      fr: ['drapeaux', 'code international des signaux', 'marine', 'flammes'],
    },
    source: 'International Code of Signals',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'B', 'C'],
    renderGlyph: renderFlag,
    mapping: `
      A=v(WB)+tail B=h(R)+tail C=h(BWRWB) D=h(YBBBY) E=h(BR) F=diamond(WR)
      G=v(YBYBYB) H=v(WR) I=disc(YK) J=h(BWB) K=v(YB) L=q(YKKY) M=saltire(BW)
      N=check(BW) O=falling(RY) P=nest(BW) Q=h(Y) R=cross(RY) S=nest(WB)
      T=v(RWB) U=q(RWWR) V=saltire(WR) W=nest(BWR) X=cross(WB) Y=diagonals(YR10)
      Z=triangles(YBRK) 0=v(YRY)+pennant 1=disc(WR)+pennant 2=disc(BW)+pennant
      3=v(RWB)+pennant 4=cross(RW)+pennant 5=v(YB)+pennant 6=h(KW)+pennant
      7=h(YR)+pennant 8=cross(WR)+pennant 9=q(WKRY)+pennant
    `,
  },
  {
    id: 'nato-number-flags',
    category: 'signals',
    name: {
      en: 'NATO number flags',
      de: 'NATO-Zahlenflaggen',
      fr: 'Pavillons numériques OTAN',
    },
    aliases: {
      en: ['navy', 'signal flags'],
      de: ['Marine', 'Signalflaggen'],
      fr: ['marine', 'drapeaux'],
    },
    source: 'NATO naval signal flags',
    verifiedAgainst: 'GC Wizard, public source code',
    renderGlyph: renderFlag,
    mapping: `
      0=crosses(WB) 1=h(RYR) 2=h(YRY) 3=h(BRB) 4=saltire(RW) 5=saltire(YB)
      6=diagonals(WB7) 7=v(RWR) 8=v(YBY) 9=v(BWB)
    `,
  },
  {
    id: 'popham-flags',
    category: 'signals',
    name: {
      en: 'Trafalgar flags (Popham)',
      de: 'Trafalgar-Flaggen (Popham)',
      fr: 'Pavillons de Trafalgar (Popham)',
    },
    aliases: {
      en: ['Nelson', 'navy'],
      de: ['Nelson', 'Marine', 'Signalflaggen'],
      fr: ['Nelson', 'marine', 'drapeaux'],
    },
    source: 'Popham’s flag code',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'C', 'E'],
    renderGlyph: renderFlag,
    mapping: `
      A/1=cross(WB) B/2=nest(BW) C/3=saltire(BY) D/4=q(RWWR) E/5=h(YRY)
      F/6=h(BWR) G/7=v(BWB) H/8=h(W) I/J/9=v(YB) K=cross(WB)&rising(WB)
      L=cross(WB)&cross(WB) M=cross(WB)&nest(BW) N=cross(WB)&saltire(BY)
      O=cross(WB)&q(RWWR) P=cross(WB)&h(YRY) Q=cross(WB)&h(BWR)
      R=cross(WB)&v(BWB) S=cross(WB)&h(W) T=cross(WB)&v(YB)
      V=nest(BW)&rising(WB) U=nest(BW)&cross(WB) W=nest(BW)&nest(BW)
      X=nest(BW)&saltire(BY) Y=nest(BW)&q(RWWR) Z=nest(BW)&h(YRY) 0=rising(WB)
    `,
  },
  {
    id: 'marryat-flags',
    category: 'signals',
    name: {
      en: 'Marryat number flags',
      de: 'Marryat-Zahlenflaggen',
      fr: 'Pavillons de Marryat',
    },
    aliases: {
      en: ['signal flags', 'merchant ships'],
      de: ['Signalflaggen', 'Handelsmarine'],
      fr: ['drapeaux', 'marine marchande'],
    },
    source: 'Marryat’s Code of Signals',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderFlag,
    mapping: `
      0=v(YBB)+tail 1=nest(WB) 2=h(BWB) 3=v(WR) 4=cross(BW)+pennant 5=h(R)+tail
      6=h(BYR)+pennant 7=cross(RY) 8=nest(BY) 9=q(BYYB)
    `,
  },
];
