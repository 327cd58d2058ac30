import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import auth from './en/auth.json';
import common from './en/common.json';
import errors from './en/errors.json';
import home from './en/home.json';
import makeover from './en/makeover.json';
import materials from './en/materials.json';
import photo from './en/photo.json';
import plans from './en/plans.json';
import quota from './en/quota.json';

const en = { translation: { auth, common, errors, home, makeover, materials, photo, plans, quota } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

export const i18n = createInstance();

// React escapes text itself.
i18n.use(initReactI18next).init({ lng: 'en', resources: { en }, interpolation: { escapeValue: false } });
