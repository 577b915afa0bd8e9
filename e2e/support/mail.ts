import { expect } from '@playwright/test';

import type { Mail, SmtpSink } from '../../dev/stack/smtpSink';

/** Waits for a mail to `recipient` and removes it, so that the next call returns the next one. */
export async function takeMail({ mails }: SmtpSink, recipient: string): Promise<Mail> {
  await expect.poll(() => mails.flatMap((mail) => mail.recipients)).toContain(recipient);
  const index = mails.findIndex((mail) => mail.recipients.includes(recipient));
  return mails.splice(index, 1)[0];
}

function extractMatch(mail: Mail, pattern: RegExp): string {
  const match = pattern.exec(mail.text);
  if (match === null) {
    throw new Error(`The mail has no match for ${String(pattern)}: ${mail.text}`);
  }
  return match[0];
}

/** Returns the invitation code or the password reset code. */
export function extractCode(mail: Mail): string {
  return extractMatch(mail, /\b[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}\b/);
}

export function extractLink(mail: Mail): string {
  return extractMatch(mail, /https?:\/\/\S+/);
}
