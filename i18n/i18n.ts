import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { auth } from './en/auth';
import { common } from './en/common';
import { finances } from './en/finances';
import { home } from './en/home';
import { issues } from './en/issues';
import { notices } from './en/notices';
import { onboarding } from './en/onboarding';
import { privacy } from './en/privacy';
import { properties } from './en/properties';
import { push } from './en/push';
import { settings } from './en/settings';
import { sos } from './en/sos';

const english = {
  auth,
  common,
  finances,
  home,
  onboarding,
  notices,
  issues,
  privacy,
  properties,
  settings,
  push,
  sos,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

/** For text that is built outside a component. Components use `useTranslation`. */
export const t = i18next.t;
