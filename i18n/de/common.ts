import type {common as source} from '../en/common';
import type {Translation} from '../types';

export const common: Translation<typeof source> = {
  tabs: {
    location: 'Standort',
    convert: 'Umrechnen',
    codeTables: 'Codes',
    tools: 'Tools',
    info: 'Info',
  },
  back: 'Zurück',
  cancel: 'Abbrechen',
  clear: 'Leeren',
  clearSearch: 'Suche leeren',
  close: 'Schließen',
  closeSheetHint: 'Führt zur Ansicht dahinter zurück',
  copied: 'Kopiert',
  copy: 'Kopieren',
  copyValue: '{{label}} kopieren',
  done: 'Fertig',
  example: 'z. B. {{example}}',
  go: 'Los',
  hideKeyboard: 'Tastatur ausblenden',
  map: 'Karte',
  paste: 'Einfügen',
  result: 'Ergebnis',
  retry: 'Wiederholen',
  share: 'Teilen',
  textTooLong:
    'Nicht übernommen: Das wären {{length}} Zeichen, erlaubt sind {{maxLength}}.',
  externalActionFailed: 'Keine App auf diesem Handy konnte das öffnen.',
  storage: {
    writeFailed:
      'Deine Änderungen sind noch nicht gespeichert. Prüfe, ob genug Speicher frei ist.',
    readFailed:
      'Deine gespeicherten Daten ließen sich nicht laden. Es wurde nichts gelöscht.',
    corrupt:
      'Ein Teil deiner Daten war beschädigt. Der Rest ist geladen, der beschädigte Teil bleibt auf diesem Handy aufbewahrt.',
  },
  crash: {
    title: 'Da ist etwas schiefgelaufen',
    message:
      'In dieser Ansicht ist ein Fehler aufgetreten. Deine Projekte und Einstellungen sind nicht betroffen.',
    restart: 'Neu starten',
    copyDetails: 'Fehlerdetails kopieren',
  },
};
