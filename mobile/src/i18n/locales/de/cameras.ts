import type { Translation } from '@vakta/core';
import type { cameras as source } from '../en/cameras';

export const cameras: Translation<typeof source> = {
  title: 'Kameras',
  open: '{{name}} öffnen',
  statusUnknown: 'Status unbekannt',
  view: {
    live: 'Live',
    videoLabel: 'Livebild von {{name}}',
    connecting: 'Verbindung wird hergestellt…',
    interrupted: 'Kein Bild von der Kamera. Neuer Versuch…',
    reconnect: 'Neu verbinden',
    unmute: 'Ton einschalten',
    mute: 'Ton ausschalten',
    removedTitle: 'Diese Kamera wurde entfernt',
    removedMessage: 'Der Eigentümer oder ein Admin kann sie unter „Geräte“ wieder hinzufügen.',
  },
  add: {
    title: 'Kamera hinzufügen',
    introduction: 'Schließe die Kamera an und starte ihren Einrichtungsmodus.',
    name: 'Name der Kamera',
    ssid: 'WLAN-Name',
    ssidHint: 'Achte auf Großbuchstaben und Leerzeichen.',
    password: 'WLAN-Passwort',
    passwordHint: 'Nur die Kamera erhält es. Bei einem offenen Netz leer lassen.',
    surroundingSpace:
      'Am Anfang oder Ende steht ein Leerzeichen. Entferne es, wenn es nicht dazugehört.',
    showCode: 'Einrichtungscode anzeigen',
    codeLabel: 'Einrichtungscode für die Kamera',
    scanTitle: 'Zeige der Kamera diesen Code',
    scanMessage: 'Halte das Handy mit hellem Bildschirm etwa 20 cm vor die Linse.',
    waiting: 'Warten auf die Kamera…',
    editWifi: 'WLAN-Daten ändern',
    timeoutTitle: 'Die Kamera hat sich nicht verbunden',
    timeoutMessage:
      'Prüfe WLAN-Name und Passwort und stelle die Kamera näher an den Router. Gehört sie zu einer anderen Anlage, entferne sie zuerst dort.',
    successTitle: '{{name}} ist verbunden',
    successMessage:
      'Alle Mitglieder können jetzt ihr Livebild sehen, auch direkt aus einem Alarm heraus.',
    watch: 'Livebild ansehen',
  },
};
