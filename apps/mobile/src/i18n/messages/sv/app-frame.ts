import type { Translation } from '../../translation';

export const appFrame: Translation<'appFrame'> = {
  tabs: {
    label: 'Huvudmeny',
    scan: 'Skanna',
    history: 'Historik',
    dining: 'Äta ute',
    settings: 'Inställningar',
  },
  otherTab: {
    title: 'Öppen i en annan flik',
    message:
      'Appen körs i en flik åt gången, så att historiken hålls hel. Stäng den andra fliken så fortsätter den här.',
  },
  storage: {
    title: 'Historiken kunde inte öppnas',
    cannotOpen: 'Inget har raderats. Frigör utrymme eller lämna privat läge och försök igen.',
    newerRelease: 'Den sparades av en nyare version och har inte ändrats. Uppdatera appen för att öppna den.',
    continue: 'Skanna utan att spara',
  },
  crash: {
    title: 'Något gick fel',
    message: 'Dina sparade skanningar är orörda. Kontrollera anslutningen och försök igen.',
  },
  notFound: { title: 'Sidan finns inte', message: 'Länken kan vara gammal eller felskriven.', action: 'Till skannern' },
};
