export const keychain = new Map<string, string>();

const DEFAULTS = { timeZone: 'America/Los_Angeles', launchUrl: null as string | null };

/** What the mocked phone reports. A test changes it before it launches the app. */
export const phone = { ...DEFAULTS };

export function resetPhone() {
  keychain.clear();
  Object.assign(phone, DEFAULTS);
}
