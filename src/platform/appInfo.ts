import packageJson from '../../package.json';

export const APP_VERSION = packageJson.version;

/** Expo inlines the variable at build time. */
export function getSupportEmail(): string | undefined {
  return process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
}
