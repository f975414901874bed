import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

export interface MailComposer {
  /** Resolves to 'unavailable' if the device has no mail account or mail app. */
  composeMail(message: { recipients: string[]; subject: string }): Promise<'opened' | 'unavailable'>;
}

export const nativeMailComposer: MailComposer = {
  async composeMail(message) {
    if (!(await isAvailableAsync())) return 'unavailable';
    await composeAsync(message);
    return 'opened';
  },
};
