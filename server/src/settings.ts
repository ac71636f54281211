import { resolve } from 'node:path';
import { z } from 'zod';
import { issuerList } from './issuer-list';

const urlOf = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL like ${example}` });

const wholeNumber = (max: number) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number(error).int(error).min(0, error).max(max, error);
};

const environment = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: wholeNumber(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    WEB_DIR: z.string().optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a URL like postgres://user@host/database')
      .optional(),
    S3_URL: urlOf(/^https?$/, 'https://files.example.org/bucket')
      .regex(/^https?:\/\/[^/?#@]+(\/[\w.-]+)?\/?$/i, 'must name a host and a bucket, no more')
      .optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),
    PUBLIC_URL: urlOf(/^https?$/, 'https://jobs.example.org')
      .regex(/^https?:\/\/[^/?#]+\/?$/i, 'must have no path')
      .optional(),
    SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
    MAIL_FROM: z.string().optional(),
    OPERATOR_CONTACT: z.string().optional(),
    PUSH_SENDER: z.string().optional(),
    IOS_APP_ID: z
      .string()
      .regex(
        /^[A-Z0-9]{10}\.[\w.-]+$/,
        'must be a team id and a bundle id, like ABCDE12345.org.example.jobs',
      )
      .optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .transform((list) => list.toUpperCase().split(/\s*,\s*/))
      .refine(
        (list) => list.every((one) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(one)),
        'must be fingerprints like 14:6D:…:E5, separated by commas',
      )
      .optional(),
    OIDC_ISSUERS: issuerList.default([]),
    TRUST_PROXY: wholeNumber(10).optional(),
    JOB_LISTING_DAYS: wholeNumber(3650).default(45),
    LOG_FILE: z.string().optional(),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http', 'silent']).default('info'),
  })
  .refine((env) => !env.ANDROID_PACKAGE === !env.ANDROID_CERT_SHA256, {
    path: ['ANDROID_PACKAGE'],
    error: 'and ANDROID_CERT_SHA256 must be set together',
  })
  .refine(
    (env) => [env.S3_ACCESS_KEY_ID, env.S3_SECRET_ACCESS_KEY].every((key) => !key === !env.S3_URL),
    {
      path: ['S3_URL'],
      error: 'must be set together with S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    },
  )
  .superRefine((env, context) => {
    if (env.NODE_ENV !== 'production') return;
    const require = (name: keyof typeof env, met: boolean, message: string) => {
      if (!met) context.addIssue({ code: 'custom', path: [name], message });
    };
    require('SMTP_URL', env.SMTP_URL !== undefined, 'is required in production');
    require('PUBLIC_URL', /^https:/i.test(env.PUBLIC_URL ?? ''), 'must be https in production');
    require('TRUST_PROXY', env.TRUST_PROXY !==
      undefined, 'must be stated in production (0 for no proxy)');
  });

/** Checks the environment, where an empty variable counts as unset. */
export function readSettings(variables: Record<string, string | undefined>) {
  const stated = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environment.safeParse(stated);
  if (!result.success) {
    const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Check the settings: ${faults.join('; ')}.`);
  }
  const env = result.data;
  const publicUrl = new URL(env.PUBLIC_URL ?? `http://localhost:${env.PORT}`);
  return {
    production: env.NODE_ENV === 'production',
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    webDir: env.WEB_DIR === undefined ? undefined : resolve(env.WEB_DIR),
    databaseUrl: env.DATABASE_URL,
    /** Where uploads go instead of the data folder. */
    s3:
      env.S3_URL === undefined
        ? undefined
        : {
            url: env.S3_URL.replace(/\/$/, ''),
            region: env.S3_REGION,
            accessKeyId: env.S3_ACCESS_KEY_ID,
            secretAccessKey: env.S3_SECRET_ACCESS_KEY,
          },
    /** Links are built from this alone, never from a request's Host header. */
    publicUrl: publicUrl.origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Healthcare Job Search <no-reply@${publicUrl.hostname}>`,
    /** Shown on the privacy page. */
    operatorContact: env.OPERATOR_CONTACT,
    /** The path of a module that exports `send(token, payload)`. */
    pushSender: env.PUSH_SENDER === undefined ? undefined : resolve(env.PUSH_SENDER),
    /** The phone apps that may open this server's invite links. */
    iosAppId: env.IOS_APP_ID,
    androidApp: env.ANDROID_CERT_SHA256 && {
      packageName: env.ANDROID_PACKAGE,
      fingerprints: env.ANDROID_CERT_SHA256,
    },
    issuers: env.OIDC_ISSUERS,
    trustProxy: env.TRUST_PROXY ?? 0,
    /** How long a job stays open after it was last listed; 0 is for ever. */
    jobListingDays: env.JOB_LISTING_DAYS,
    logLevel: env.LOG_LEVEL,
    logFile: env.LOG_FILE === undefined ? undefined : resolve(env.LOG_FILE),
    /** Set by the demo, never by the environment. */
    sampleData: false,
  };
}

export type Settings = ReturnType<typeof readSettings>;
