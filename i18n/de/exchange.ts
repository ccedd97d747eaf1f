import type {exchange as source} from '../en/exchange';
import type {Translation} from '../types';

export const exchange: Translation<typeof source> = {
  menu: 'Import und Export',
  shareFailed:
    'Die Datei ließ sich nicht teilen. Prüfe, ob genug Speicher frei ist.',
  gpx: {
    title: 'Als GPX teilen',
    description_one: '{{count}} gelöster Wegpunkt und deine Notizen',
    description_other: '{{count}} gelöste Wegpunkte und deine Notizen',
    empty: 'Noch kein Wegpunkt hat eine eindeutige Position',
  },
  backup: {
    title: 'Sichern',
    description_one: 'Speichert {{count}} Projekt in einer Datei',
    description_other: 'Speichert {{count}} Projekte in einer Datei',
    empty: 'Noch keine Projekte zum Sichern',
  },
  restore: {
    title: 'Sicherung einlesen',
    description: 'Ergänzt Projekte, deine bleiben erhalten',
    copyName: '{{name}} (Sicherung)',
    succeeded: 'Sicherung eingelesen',
    added_one: '{{count}} Projekt hinzugefügt',
    added_other: '{{count}} Projekte hinzugefügt',
    copied_one: '{{count}} Projekt als Kopie hinzugefügt',
    copied_other: '{{count}} Projekte als Kopien hinzugefügt',
    copyReason:
      'Die Fassung auf diesem Handy weicht ab, deshalb hast du jetzt beide.',
    skipped_one: '{{count}} Projekt war schon da',
    skipped_other: '{{count}} Projekte waren schon da',
    failed: 'Nichts eingelesen',
    unchanged: 'Deine Projekte sind unverändert.',
    chooseFile: 'Datei wählen',
    errors: {
      'empty-file':
        'Die Datei ist leer. Liegt sie in einer Cloud, lade sie zuerst herunter.',
      'gpx-file':
        'Das ist eine GPX-Datei, keine Sicherung. Der Name einer Sicherung endet auf .json.',
      'not-a-backup':
        'Das ist keine Sicherung von Cachette. Suche eine Datei, deren Name mit „cachette-backup“ beginnt.',
      'damaged-backup':
        'Die Sicherung ist unvollständig oder wurde verändert. Kopiere die Originaldatei noch einmal.',
      'wrong-encoding':
        'Die Sicherung wurde in einer anderen Kodierung gespeichert. Nimm die Originaldatei oder speichere sie als UTF-8.',
      'newer-version':
        'Die Sicherung stammt aus einer neueren Version von Cachette. Aktualisiere zuerst die App.',
      'no-projects': 'Die Sicherung enthält keine Projekte.',
      'invalid-project':
        'Das Projekt „{{name}}“ der Sicherung hat einen ungültigen Wert in „{{field}}“. Korrigiere ihn oder nimm die Originaldatei.',
      'too-large':
        'Die Datei ist größer als {{megabytes}} MB und damit keine Sicherung von Cachette.',
      'unreadable-file':
        'Die Datei ließ sich nicht als Text lesen. Prüfe, ob sie eine Sicherung ist und auf diesem Handy liegt.',
      'storage-failed':
        'Deine Projekte lassen sich gerade nicht laden oder speichern. Tippe oben auf „Wiederholen“ und lies die Sicherung dann erneut ein.',
      'storage-full':
        'Für all diese Projekte ist kein Platz. Lösche einige abgeschlossene.',
    },
  },
};
