import { NAME_TRANSLATIONS } from '@vakta/core';
import { auth } from './auth';
import { cameras } from './cameras';
import { common } from './common';
import { components } from './components';
import { dashboard } from './dashboard';
import { devices } from './devices';
import { emergency } from './emergency';
import { errors } from './errors';
import { fieldRules } from './fieldRules';
import { health } from './health';
import { history } from './history';
import { incident } from './incident';
import { members } from './members';
import { panelSettings } from './panelSettings';
import { profile } from './profile';
import { push } from './push';
import { reminders } from './reminders';
import { schedules } from './schedules';
import { sensorTest } from './sensorTest';
import { systems } from './systems';

export const sv = {
  names: NAME_TRANSLATIONS.sv,
  auth,
  cameras,
  common,
  components,
  dashboard,
  devices,
  emergency,
  errors,
  fieldRules,
  health,
  history,
  incident,
  members,
  panelSettings,
  profile,
  push,
  reminders,
  schedules,
  sensorTest,
  systems,
};
