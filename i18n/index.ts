import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import auth from './en/auth.json';
import catalogue from './en/catalogue.json';
import chat from './en/chat.json';
import common from './en/common.json';
import errors from './en/errors.json';
import home from './en/home.json';
import inspiration from './en/inspiration.json';
import legal from './en/legal.json';
import makeover from './en/makeover.json';
import materials from './en/materials.json';
import photo from './en/photo.json';
import planner from './en/planner.json';
import plans from './en/plans.json';
import quota from './en/quota.json';
import settings from './en/settings.json';

const en = {
  translation: {
    auth,
    catalogue,
    chat,
    common,
    errors,
    home,
    inspiration,
    legal,
    makeover,
    materials,
    photo,
    planner,
    plans,
    quota,
    settings,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

export const i18n = createInstance();

// React escapes text itself.
i18n.use(initReactI18next).init({ lng: 'en', resources: { en }, interpolation: { escapeValue: false } });
