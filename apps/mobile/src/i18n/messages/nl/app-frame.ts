import type { Translation } from '../../translation';

export const appFrame: Translation<'appFrame'> = {
  tabs: {
    label: 'Hoofdmenu',
    scan: 'Scannen',
    history: 'Geschiedenis',
    dining: 'Uit eten',
    settings: 'Instellingen',
  },
  otherTab: {
    title: 'Open in een ander tabblad',
    message:
      'De app werkt in één tabblad tegelijk, zodat je geschiedenis heel blijft. Sluit het andere tabblad, dan gaat dit verder.',
  },
  storage: {
    title: 'Je geschiedenis kon niet worden geopend',
    cannotOpen: 'Er is niets verwijderd. Maak ruimte vrij of verlaat de privémodus en probeer het opnieuw.',
    newerRelease: 'Ze is opgeslagen door een nieuwere versie en is niet gewijzigd. Werk de app bij om ze te openen.',
    continue: 'Scannen zonder opslaan',
  },
  crash: {
    title: 'Er ging iets mis',
    message: 'Je opgeslagen scans zijn intact. Controleer je verbinding en probeer het opnieuw.',
  },
  notFound: {
    title: 'Deze pagina bestaat niet',
    message: 'De link is misschien oud of verkeerd getypt.',
    action: 'Naar de scanner',
  },
};
