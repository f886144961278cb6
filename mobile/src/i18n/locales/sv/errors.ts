import type { Translation } from '@vakta/core';
import type { errors as source } from '../en/errors';

export const errors: Translation<typeof source> = {
  validation_failed: 'Kontrollera uppgifterna och försök igen.',
  malformed_request: 'Vakta kunde inte läsa begäran. Uppdatera appen och försök igen.',
  invalid_code: 'Koden är fel eller har gått ut. Kontrollera den eller be om en ny.',
  incorrect_password: 'Det är inte ditt nuvarande lösenord.',
  name_required: 'Ange ditt namn för att skapa kontot.',
  panel_serial_required:
    'Ange serienumret på centralenhetens etikett för att bekräfta att det är du.',
  invalid_bind_token: 'Installationskoden har gått ut. Skapa en ny.',
  invalid_session: 'Du har loggats ut. Logga in igen.',
  invalid_credentials: 'Fel e-postadress eller lösenord.',
  forbidden: 'Din roll tillåter inte det här. Inget har ändrats.',
  owner_protected: 'Ägaren kan inte tas bort eller få en annan roll.',
  not_found: 'Det här finns inte längre.',
  panel_not_found: 'Ingen centralenhet har det serienumret. Kontrollera etiketten.',
  email_taken: 'Det finns redan ett konto med den e-postadressen.',
  phone_taken: 'Telefonnumret hör till ett annat konto.',
  sms_sign_in_required: 'Logga in med sms-kod och byt sedan lösenord under Profil.',
  owns_systems:
    'Du äger fortfarande ett system. Överlåt eller radera det först, på systemets flik Inställningar.',
  already_member: 'Personen är redan medlem eller inbjuden.',
  member_not_active: 'Personen har inte tackat ja till inbjudan än.',
  member_limit_reached:
    'Systemet rymmer inte fler medlemmar. Ta först bort en medlem eller en inbjudan.',
  device_limit_reached: 'Systemet rymmer inte fler enheter. Ta bort en först.',
  schedule_limit_reached: 'Systemet rymmer inte fler scheman. Ta bort ett först.',
  panel_claimed:
    'Centralenheten hör redan till ett system. Be ägaren att bjuda in dig eller radera systemet.',
  panel_offline: 'Centralenheten är offline. Kontrollera ström och uppkoppling och försök igen.',
  arm_blocked: 'Några sensorer är inte redo, så systemet larmades inte på.',
  alarm_in_progress: 'Ett larm pågår. Larma av först.',
  disarm_required: 'Larma av systemet först.',
  learn_in_progress: 'Centralenheten väntar redan på en sensor. Försök igen om en minut.',
  sensor_test_inactive: 'Sensortestet är avslutat. Starta ett nytt.',
  idempotency_key_reused: 'Det här förväxlades med en tidigare begäran. Försök igen.',
  camera_bound: 'Kameran hör till ett annat system. Ta bort den där först.',
  camera_offline: 'Kameran är offline. Kontrollera ström och wifi.',
  push_not_registered: 'Telefonen tar inte emot notiser. Slå på dem under Profil.',
  conflict: 'Något har ändrats under tiden. Kontrollera och försök igen.',
  payload_too_large: 'Det är för mycket att skicka. Korta ner det och försök igen.',
  rate_limited: 'För många försök. Försök igen {{delay}}.',
  internal_error: 'Något gick fel. Försök igen.',
  service_unavailable: 'Vakta är inte tillgängligt just nu. Försök igen om en stund.',
  code_not_sent: 'Vi kunde inte skicka koden. Försök igen om en stund.',
  network_error: 'Det gick inte att nå Vakta. Kontrollera uppkopplingen och försök igen.',
  command_timeout: 'Centralenheten svarade inte',
  command_failed: 'Centralenheten kunde inte utföra det. Försök igen.',
  command_superseded: 'Ett nyare kommando ersatte det här.',
  command_unconfirmed:
    'Kontakten bröts innan centralenheten svarade. Kontrollera larmläget när du är online igen.',
};
