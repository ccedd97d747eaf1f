import {renderSkyCover} from '../../renderers/circles';
import {renderWindBarb} from '../../renderers/strokeRows';
import type {CodeTableDefinition} from '../../types';

export const SKY_TABLES: CodeTableDefinition[] = [
  {
    id: 'zodiac-signs',
    category: 'symbols',
    name: {en: 'Zodiac signs', de: 'Sternzeichen', fr: 'Signes du zodiaque'},
    aliases: {
      en: ['astrology', 'horoscope', 'star signs'],
      de: ['Tierkreiszeichen', 'Astrologie', 'Horoskop'],
      fr: ['astrologie', 'horoscope'],
    },
    note: {
      en: 'Numbered from Aries (1) to Pisces (12).',
      de: 'Gezählt von Widder (1) bis Fische (12).',
      fr: 'Numérotés du Bélier (1) aux Poissons (12).',
    },
    source: 'Unicode block Miscellaneous Symbols',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource-variable/noto-sans-symbols'],
    mapping: `
      1=2648 2=2649 3=264A 4=264B 5=264C 6=264D 7=264E 8=264F 9=2650 10=2651
      11=2652 12=2653
    `,
  },
  {
    id: 'planet-symbols',
    category: 'symbols',
    name: {
      en: 'Planet symbols',
      de: 'Planetensymbole',
      fr: 'Symboles des planètes',
    },
    aliases: {
      en: ['astronomy', 'solar system'],
      de: ['Astronomie', 'Sonnensystem'],
      fr: ['astronomie', 'système solaire'],
    },
    note: {
      en: 'Numbered outwards from the Sun (0) to Pluto (9).',
      de: 'Gezählt von der Sonne (0) bis Pluto (9).',
      fr: 'Numérotés du Soleil (0) à Pluton (9).',
    },
    source: 'Unicode block Miscellaneous Symbols',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['dejavu-fonts-ttf'],
    mapping: `
      0=2609 1=263F 2=2640 3=2641 4=2642 5=2643 6=2644 7=2645 8=2646 9=2647
    `,
  },
  {
    id: 'wind-barbs',
    category: 'symbols',
    name: {
      en: 'Wind barbs (Beaufort)',
      de: 'Windpfeile (Beaufort)',
      fr: 'Barbules de vent (Beaufort)',
    },
    aliases: {
      en: ['weather map', 'wind force'],
      de: ['Wetterkarte', 'Windstärke'],
      fr: ['météo', 'force du vent'],
    },
    source: 'Weather-map wind arrows',
    verifiedAgainst: 'GC Wizard',
    preview: ['3', '6', '11'],
    renderGlyph: renderWindBarb,
    mapping: `
      0=circle 1=h 2=F 3=Fh 4=FF 5=FFh 6=FFF 7=FFFh 8=FFFF 9=FFFFh 10=P 11=Ph
      12=PF
    `,
  },
  {
    id: 'sky-cover',
    category: 'symbols',
    name: {
      en: 'Cloud cover (oktas)',
      de: 'Bedeckungsgrad (Achtel)',
      fr: 'Nébulosité (octas)',
    },
    aliases: {
      en: ['weather map', 'sky'],
      de: ['Wetterkarte', 'Bewölkung', 'Wolken'],
      fr: ['météo', 'nuages'],
    },
    source: 'WMO station model, code N',
    verifiedAgainst: 'GC Wizard',
    hasLightBackground: true,
    preview: ['2', '4', '6'],
    renderGlyph: renderSkyCover,
    mapping: `
      0=empty 1=line 2=quarter 3=quarter+line 4=half 5=half+line
      6=three-quarters 7=slit 8=full 9=saltire
    `,
  },
];
