import type { Translation } from '@vakta/core';
import type { errors as source } from '../en/errors';

export const errors: Translation<typeof source> = {
  validation_failed: 'Prüfe deine Eingaben und versuche es erneut.',
  malformed_request:
    'Vakta konnte die Anfrage nicht lesen. Aktualisiere die App und versuche es erneut.',
  invalid_code: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
  incorrect_password: 'Das ist nicht dein aktuelles Passwort.',
  name_required: 'Gib deinen Namen ein, um das Konto zu erstellen.',
  panel_serial_required: 'Gib zur Bestätigung die Seriennummer vom Etikett deiner Zentrale ein.',
  invalid_bind_token: 'Der Einrichtungscode ist abgelaufen. Erstelle einen neuen.',
  invalid_session: 'Du wurdest abgemeldet. Melde dich erneut an.',
  invalid_credentials: 'E-Mail-Adresse oder Passwort ist falsch.',
  forbidden: 'Deine Rolle erlaubt das nicht. Es wurde nichts geändert.',
  owner_protected: 'Der Eigentümer kann weder entfernt werden noch eine andere Rolle erhalten.',
  not_found: 'Das ist nicht mehr verfügbar.',
  panel_not_found: 'Keine Zentrale hat diese Seriennummer. Prüfe das Etikett.',
  email_taken: 'Für diese E-Mail-Adresse gibt es schon ein Konto.',
  phone_taken: 'Diese Telefonnummer gehört zu einem anderen Konto.',
  sms_sign_in_required: 'Melde dich per SMS-Code an und ändere dann dein Passwort im Profil.',
  owns_systems:
    'Dir gehört noch eine Anlage. Übertrage oder lösche sie zuerst in ihren Einstellungen.',
  already_member: 'Diese Person ist schon Mitglied oder eingeladen.',
  member_not_active: 'Diese Person hat die Einladung noch nicht angenommen.',
  member_limit_reached:
    'Die Anlage hat keinen Platz für weitere Mitglieder. Entferne zuerst ein Mitglied oder eine Einladung.',
  device_limit_reached: 'Die Anlage hat keinen Platz für weitere Geräte. Entferne zuerst eines.',
  schedule_limit_reached: 'Die Anlage hat keinen Platz für weitere Zeitpläne. Lösche zuerst einen.',
  panel_claimed:
    'Diese Zentrale gehört schon zu einer Anlage. Bitte den Eigentümer, dich einzuladen oder die Anlage zu löschen.',
  panel_offline: 'Die Zentrale ist offline. Prüfe Strom und Verbindung und versuche es erneut.',
  arm_blocked: 'Einige Sensoren sind nicht bereit. Die Anlage wurde nicht scharf geschaltet.',
  alarm_in_progress: 'Ein Alarm läuft. Schalte zuerst unscharf.',
  disarm_required: 'Schalte die Anlage zuerst unscharf.',
  learn_in_progress:
    'Die Zentrale wartet bereits auf einen Sensor. Versuche es in einer Minute erneut.',
  sensor_test_inactive: 'Der Sensortest ist beendet. Starte einen neuen.',
  idempotency_key_reused: 'Das wurde mit einer früheren Anfrage verwechselt. Versuche es erneut.',
  camera_bound: 'Diese Kamera gehört zu einer anderen Anlage. Entferne sie zuerst dort.',
  camera_offline: 'Die Kamera ist offline. Prüfe Strom und WLAN.',
  push_not_registered: 'Dieses Handy empfängt keine Mitteilungen. Schalte sie im Profil ein.',
  conflict: 'Inzwischen hat sich etwas geändert. Prüfe es und versuche es erneut.',
  payload_too_large: 'Das ist zu viel zum Senden. Kürze es und versuche es erneut.',
  rate_limited: 'Zu viele Versuche. Versuche es {{delay}} erneut.',
  internal_error: 'Etwas ist schiefgelaufen. Versuche es erneut.',
  service_unavailable: 'Vakta ist gerade nicht verfügbar. Versuche es gleich noch einmal.',
  code_not_sent: 'Wir konnten den Code nicht senden. Versuche es gleich noch einmal.',
  network_error: 'Vakta ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
  command_timeout: 'Zentrale hat nicht geantwortet',
  command_failed: 'Die Zentrale konnte das nicht ausführen. Versuche es erneut.',
  command_superseded: 'Ein neuerer Befehl hat diesen ersetzt.',
  command_unconfirmed:
    'Die Verbindung brach ab, bevor die Zentrale antwortete. Prüfe den Zustand, sobald du wieder online bist.',
};
