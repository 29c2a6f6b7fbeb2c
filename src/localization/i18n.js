import { createInstance } from 'i18next';
import account from './en/account.json';
import common from './en/common.json';
import history from './en/history.json';
import importProblems from './en/importProblems.json';
import labels from './en/labels.json';
import onboarding from './en/onboarding.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import sheetPdf from './en/sheetPdf.json';
import today from './en/today.json';
import units from './en/units.json';

const translation = {
  account,
  common,
  history,
  importProblems,
  labels,
  onboarding,
  reminders,
  settings,
  sheetPdf,
  today,
  units,
};

export const i18n = createInstance();

// Synchronous, because a notification action needs text before any render.
i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
