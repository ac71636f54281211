import { join } from 'node:path';
import nodemailer from 'nodemailer';
import type { Settings } from '../settings';
import { appendJsonLine } from './json-lines';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export const mailLogPath = (dataDir: string) => join(dataDir, 'mail.log');

// Shorter than the app's 15 s, so that a silent mail server ends as our own message.
const SMTP_TIMEOUT_MS = 10_000;

function smtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 3 * SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to, subject, text });
      } catch (error) {
        // A mail server's reply often quotes the address, which must stay out of the logs.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`The mail server failed (${[code, responseCode].join(' ').trim()}).`);
      }
    },
  };
}

function localMailer({ dataDir, logLevel }: Settings): Mailer {
  return {
    async send({ to, subject, text }) {
      await appendJsonLine(mailLogPath(dataDir), { to, subject, text });
      if (logLevel === 'silent' || logLevel === 'error') return;
      // Users' text must not steer the terminal.
      const shown = `\nMail to ${to}: ${subject}\n${text}\n`.replace(/[^\P{Cc}\n]/gu, ' ');
      process.stdout.write(shown);
    },
  };
}

export const createMailer = (settings: Settings) =>
  settings.smtpUrl === undefined
    ? localMailer(settings)
    : smtpMailer(settings.smtpUrl, settings.mailFrom);
