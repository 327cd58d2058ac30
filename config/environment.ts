const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

export const API_URL: string = apiUrl.replace(/\/+$/, '');

/** Shown on the terms, privacy and support pages. */
export const OPERATOR: Record<'name' | 'address' | 'supportEmail', string | undefined> = {
  name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  address: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
};

/** Google sign-in is offered only on a platform that has a client id. */
export const GOOGLE_CLIENT_IDS: Record<'ios' | 'android', string | undefined> = {
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
};

/** Google requires the scheme to be the app's bundle identifier, which app.json registers. */
export const GOOGLE_REDIRECT_URI = 'com.renolark.app:/oauthredirect';
