import type { Translation } from '../../translation';

export const appFrame: Translation<'appFrame'> = {
  tabs: {
    label: 'Hauptmenü',
    scan: 'Scannen',
    history: 'Verlauf',
    dining: 'Auswärts',
    settings: 'Einstellungen',
  },
  otherTab: {
    title: 'In einem anderen Tab geöffnet',
    message:
      'Die App läuft immer nur in einem Tab, damit dein Verlauf intakt bleibt. Schließe den anderen Tab, dann geht es hier weiter.',
  },
  storage: {
    title: 'Dein Verlauf ließ sich nicht öffnen',
    cannotOpen: 'Nichts wurde gelöscht. Schaffe Speicherplatz oder verlasse den privaten Modus und versuche es erneut.',
    newerRelease:
      'Er stammt von einer neueren App-Version und wurde nicht verändert. Aktualisiere die App, um ihn zu öffnen.',
    continue: 'Ohne Speichern scannen',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Deine gespeicherten Scans sind nicht betroffen. Prüfe die Verbindung und versuche es erneut.',
  },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Der Link ist vielleicht alt oder falsch geschrieben.',
    action: 'Zum Scanner',
  },
};
