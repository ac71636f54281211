import { join } from 'node:path';
import nodemailer from 'nodemailer';
import type { Settings } from '../settings';
import { appendJsonLine } from './json-lines';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Takes the POST of a one-click unsubscribe (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Gives up after `withinMs`, which by default is short enough for a request to wait. */
  send(mail: Mail, withinMs?: number): Promise<void>;
}

/** The mail server refused this address or message for good, so trying again cannot help. */
export class MailRejected extends Error {}

export const mailLogPath = (dataDir: string) => join(dataDir, 'mail.log');

// Shorter than the app's 15 s, so that a silent mail server ends as our own message.
const WHILE_USER_WAITS_MS = 10_000;

const SIGN_IN_REQUIRED = 530;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** A server's reply often quotes the address, which must stay out of the logs. */
function withoutReply({ code, command, responseCode = 0 }: SmtpError) {
  const message = `The mail server failed (${[code, responseCode || ''].join(' ').trim()}).`;
  // A refused password or sender is the operator's to mend, and the mail waits for that.
  const isAboutMail = command === 'RCPT TO' || command === 'DATA';
  const isFinal = isAboutMail && responseCode >= 500 && responseCode !== SIGN_IN_REQUIRED;
  return isFinal ? new MailRejected(message) : new Error(message);
}

const unsubscribeHeaders = (url: string) => ({
  // Prepared, so that the line is not folded: some readers cannot put the address together again.
  'List-Unsubscribe': { prepared: true, value: `<${url}>` },
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

/** Each mail has a connection of its own, so that none waits behind another. */
function smtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport(url);
  return {
    async send({ to, subject, text, unsubscribeUrl }, withinMs = WHILE_USER_WAITS_MS) {
      const headers = unsubscribeUrl === undefined ? {} : unsubscribeHeaders(unsubscribeUrl);
      const message = { from, to, subject, text, headers, signal: AbortSignal.timeout(withinMs) };
      await transport.sendMail(message).catch((error: unknown) => {
        throw withoutReply(error as SmtpError);
      });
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
