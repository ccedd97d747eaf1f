export const info = {
  title: 'Info',
  subtitle: 'Settings and about Cachette',
  lengthUnit: {label: 'Length unit', m: 'Metres', ft: 'Feet'},
  mapResolution: {
    label: 'Map resolution',
    low: 'Low',
    normal: 'Normal',
    high: 'High',
    hint: 'Higher shows finer detail and uses more data.',
  },
  language: {label: 'Language', system: 'System'},
  rate: {
    title: 'Rate the app',
    storeTitle: 'Open the store page',
    storeDescription: 'No rating window? You can rate Cachette there.',
  },
  support: 'Support',
  privacySummary:
    'No account, no tracking. Only map tiles are loaded from the internet.',
  version: 'Version {{version}}',
  licenses: {
    title: 'Open-source licences',
    subtitle: 'Libraries and fonts in this app',
  },
  legal: {
    title: 'Legal notice',
    subtitle: 'Privacy, credits and licences',
    privacy: {
      title: 'Privacy',
      text: 'Cachette has no account, no advertising and no analytics, and collects no data. Your projects, settings and inputs are stored on this phone only. Your location is used while the app is open, and the clipboard is read only when you tap Paste.',
    },
    tiles: {
      title: 'What map requests reveal',
      text: 'The map loads its tiles from swisstopo or OpenStreetMap. That server sees your IP address, the name and version of this app, and the area you are viewing, which is often where you are. With the map closed, Cachette sends nothing.',
    },
    maps: {
      title: 'Maps',
      text: 'Swiss national map and hiking trails: ©\u00a0swisstopo. World map: ©\u00a0OpenStreetMap contributors, under the Open Database License.',
      swisstopoTerms: 'swisstopo terms of use',
      osmCopyright: 'OpenStreetMap copyright',
      osmFix: 'Report a map error',
    },
    data: {
      title: 'Data',
      text: 'Altitudes use the EGM96 geoid (NASA and NGA), and the compass the World Magnetic Model (NOAA and BGS). The letter statistics of Auto-decode are derived from OpenSubtitles 2024 (OPUS, Helsinki-NLP), under the ODC-BY licence.',
    },
    scripts: {
      title: 'Scripts and their owners',
      text: 'These scripts belong to their owners, who are not affiliated with Cachette. The app contains none of their artwork.',
    },
    fonts: {
      title: 'Fonts',
      text: 'The app is set in Figtree and JetBrains Mono, both under the SIL Open Font License. Some code tables use outlines from these fonts:',
    },
    safety: {
      title: 'Outdoors',
      text: 'Positions, maps and results can be wrong, and the arrow ignores cliffs, water and private land. Judge the terrain yourself.',
    },
  },
} as const;
