export const coordinates = {
  formats: {
    dd: 'Decimal degrees',
    dm: 'Degrees and minutes',
    dms: 'Degrees, minutes, seconds',
    lv95: 'Swiss grid CH1903+',
    utm: 'UTM',
    mgrs: 'MGRS',
    lv03: 'Old Swiss grid LV03',
    plusCode: 'Plus Code',
  },
  hemispheres: {
    N: 'North',
    S: 'South',
    E: 'East',
    W: 'West',
  },
  myLocation: 'My location',
  myLocationInto: 'My location: {{fieldLabel}}',
  pasteInto: 'Paste: {{fieldLabel}}',
  followsLocation: 'Follows your location',
  typeInstead: 'You can also type a coordinate here.',
  readAs: 'Read as {{coordinate}}',
  chooseCandidate: 'Tap the one you mean',
  nothingToPaste: 'No coordinate to paste. Copy one first.',
  errors: {
    'empty-input': 'Enter a coordinate.',
    'input-too-long':
      'The text has more than {{maxLength}} characters. Copy only the part with the coordinate.',
    'no-coordinate':
      'No coordinate found. Write it like N 47 22.327 E 8 32.561.',
    'multiple-coordinates': 'The text has more than one coordinate.',
    'url-without-coordinate':
      'Cachette finds no coordinate in this link. Open it and copy the coordinate there.',
    'contains-variables':
      'This is still a formula. Fill in the missing digits, or solve it with Multi-Cache.',
    'malformed-number':
      'A number has an extra point or space. Write it like 47° 22.327.',
    'incomplete-coordinate':
      'The coordinate is incomplete. Add its last digits.',
    'mixed-notation':
      'Latitude and longitude are in different formats. Is a number missing?',
    'missing-latitude': 'The latitude (N or S) is missing.',
    'missing-longitude': 'The longitude (E or W) is missing.',
    'duplicate-axis': 'One half needs N or S, the other E or W.',
    'wrong-axis': 'This value belongs in the other field.',
    'latitude-out-of-range': 'Latitude must be at most 90°.',
    'longitude-out-of-range': 'Longitude must be at most 180°.',
    'minutes-out-of-range': 'Minutes must be under 60.',
    'seconds-out-of-range': 'Seconds must be under 60.',
    'ambiguous-decimal-comma':
      'One number or two? Add the longitude, or put a space after the comma.',
    'ambiguous-hemisphere':
      'O is east in German and west in French. Which is it here?',
    'ambiguous-sign': 'The dash could be a minus sign or a separator.',
    'conflicting-sign':
      'There is both a hemisphere and a minus sign. Keep only one.',
    'missing-hemisphere': 'One half lacks its N, S, E or W.',
    'outside-swiss-grid': 'Outside Swiss grid',
    'outside-utm-grid': 'Too close to the pole for this grid',
    'invalid-grid-zone':
      'The numbers do not fit this zone. Check the zone and its letters.',
    'short-plus-code':
      'Enter the full Plus Code, with eight characters before the +.',
  },
} as const;
