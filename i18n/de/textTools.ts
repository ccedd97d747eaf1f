import type {textTools as source} from '../en/textTools';
import type {Translation} from '../types';

export const textTools: Translation<typeof source> = {
  rotation: {
    title: 'Rotation',
    subtitle: 'ROT13, Cäsar und Verwandte',
    keywords: 'ROT5 ROT13 ROT18 ROT47 Cäsar Verschiebung Hint Hinweis',
    help: 'Jeder Buchstabe rückt im Alphabet gleich weit vor. Cache-Hints verwenden ROT13. Wenn du die Verschiebung nicht kennst, schau die Liste mit allen 25 durch.',
    variant: 'Variante',
    variants: {
      rot13: 'ROT13 (Buchstaben)',
      rot5: 'ROT5 (Ziffern)',
      rot18: 'ROT18 (Buchstaben, Ziffern)',
      rot47: 'ROT47 (ASCII)',
      caesar: 'Cäsar (frei wählbar)',
    },
    shift: 'Verschiebung',
    decreaseShift: 'Verschiebung verringern',
    increaseShift: 'Verschiebung erhöhen',
    allShifts: 'Alle 25 Verschiebungen',
  },
  morse: {
    title: 'Morse',
    subtitle: 'Punkte, Striche und Klartext',
    keywords: 'Morsecode Morsealphabet morsen Punkte Striche SOS',
    help: 'Ein Leerzeichen trennt Buchstaben, ein Schrägstrich trennt Wörter.',
    keys: {
      dot: 'Punkt',
      dash: 'Strich',
      letterGap: 'Zeichen',
      wordGap: 'Wort',
      backspace: 'Rücktaste',
    },
  },
  letterValues: {
    title: 'Zahlen, Buchstaben',
    subtitle: 'Wortwerte und Quersummen',
    keywords:
      'A1Z26 Alphabet Buchstabenwortwert Buchstabenwert BWW Quersumme Produkt',
    help: {
      toNumbers:
        'Buchstaben zählen von A = 1 bis Z = 26. Ziffern, Leer- und Satzzeichen zählen nicht.',
      toLetters:
        'Trenne die Zahlen mit Leerzeichen, Kommas oder Bindestrichen und Wörter mit einem Schrägstrich.',
    },
    modes: {
      toNumbers: 'In Zahlen',
      toLetters: 'In Buchstaben',
    },
    scheme: 'Zählweise',
    schemes: {
      a1: 'A = 1 bis Z = 26',
      a0: 'A = 0 bis Z = 25',
      a26: 'A = 26 bis Z = 1',
    },
    accentMode: 'So zählen Ä, Ö, Ü und ß',
    accentModes: {
      base: 'Ä=A',
      expanded: 'Ä=AE',
      appended: 'Ä=27 … ß=30',
    },
    noLetters:
      'Hier gibt es keine Buchstaben zu zählen. Wähle für Zahlen „In Buchstaben“.',
    sum: 'Summe (Wortwert)',
    digitSum: 'Quersumme',
    digitalRoot: 'Einstellige Quersumme',
    alternatingSum: 'Alternierende Summe',
    product: 'Produkt',
    values: 'Einzelwerte',
    letterCount_one: '{{count}} Buchstabe',
    letterCount_other: '{{count}} Buchstaben',
    firstLetters: 'Die ersten {{shownCount}} von {{totalCount}} Buchstaben',
  },
  ascii: {
    title: 'ASCII',
    subtitle: 'Zeichen und ihre Codes',
    keywords: 'Unicode Zeichencodes binär oktal dezimal hexadezimal Bytes',
    help: 'Jedes Zeichen hat eine Nummer: A ist 65. Trenne Codes mit Leerzeichen, Kommas oder Zeilenumbrüchen. Binär und hexadezimal geht es auch ohne Lücken.',
    base: 'Zahlensystem',
    digits: {
      binary: '0 und 1',
      octal: '0 bis 7',
      decimal: '0 bis 9',
      hex: '0 bis 9 und A bis F',
    },
    errors: {
      'invalid-digits':
        '{{token}} ist kein gültiger Code. Verwende nur {{digits}}.',
      'incomplete-byte': '{{token}} hat eine Ziffer zu wenig oder zu viel.',
      'unassigned-code':
        'Kein Zeichen hat den Code {{token}}. Fehlt ein Leerzeichen?',
    },
  },
  vigenere: {
    title: 'Vigenère',
    subtitle: 'Verschieben mit Schlüsselwort',
    keywords: 'Chiffre Schlüsselwort Passwort polyalphabetisch',
    help: 'Jeder Buchstabe des Schlüssels verschiebt einen Buchstaben des Texts: A um 0, B um 1 und so weiter. Der Schlüssel wiederholt sich, und nur A bis Z ändern sich.',
    key: 'Schlüssel',
    missingKey: 'Gib den Schlüssel ein, um das Ergebnis zu sehen.',
    invalidKey:
      'Der Schlüssel darf nur Buchstaben enthalten. Entferne „{{character}}“.',
  },
  atbash: {
    title: 'Atbasch',
    subtitle: 'Das Alphabet von hinten',
    keywords: 'Atbash Chiffre gespiegelt umgekehrtes Alphabet',
    help: 'Aus A wird Z, aus B wird Y und so weiter. Derselbe Schritt dekodiert und kodiert.',
  },
  base64: {
    title: 'Base64',
    subtitle: 'Text, verpackt in 64 Zeichen',
    keywords: 'Kodierung MIME b64',
    help: 'Base64 mischt Großbuchstaben, Kleinbuchstaben und Ziffern und endet oft auf =. Groß- und Kleinschreibung zählt.',
    errors: {
      'invalid-character':
        '„{{character}}“ passt hier nicht. Base64 besteht aus Buchstaben, Ziffern, + und /, mit = nur am Ende.',
      'invalid-length':
        'Ein Zeichen fehlt oder ist zu viel. Base64 besteht aus Vierergruppen.',
      'binary-data':
        'Das ergibt keinen Text. Prüfe die Groß- und Kleinschreibung; vielleicht ist es auch eine Datei.',
    },
  },
  bacon: {
    title: 'Bacon',
    subtitle: 'Fünfmal A oder B pro Buchstabe',
    keywords: 'Chiffre biliteral AB fünf Bits',
    help: 'Jeder Buchstabe ist eine Fünfergruppe aus zwei Arten von Zeichen, etwa fett und normal. Schreibe sie als A und B oder als 0 und 1.',
    alphabets: {
      '24': '24 Zeichen (I=J, U=V)',
      '26': '26 Zeichen',
    },
    inverted: 'A und B vertauscht',
  },
  polybius: {
    title: 'Polybios',
    subtitle: 'Zeile und Spalte im Quadrat',
    keywords: 'Polybius Quadrat Matrix Gitter Chiffre',
    help: 'Jedes Ziffernpaar ist ein Buchstabe: erst die Zeile, dann die Spalte. Ein Schlüsselwort rückt seine Buchstaben an den Anfang des Quadrats.',
    sizes: {
      '5': '5 × 5 (I=J)',
      '6': '6 × 6 (mit Ziffern)',
    },
    keyword: 'Schlüsselwort (optional)',
    square: 'Quadrat',
  },
  phoneKeypad: {
    title: 'Handytasten',
    subtitle: 'SMS auf Zifferntasten',
    keywords: 'Handycode Handytastatur Telefon SMS Multi-Tap T9 Vanity',
    help: 'Eine Taste wird für ihren ersten Buchstaben einmal gedrückt, für den zweiten zweimal und so weiter. Setze Leerzeichen zwischen die Buchstaben; 0 trennt Wörter.',
    singleTap: 'Eine Ziffer pro Buchstabe (Vanity)',
    keys: 'Tasten',
  },
};
