import { z } from 'zod';

import { parse } from './refusal.js';

const address = (protocol, example) =>
  z.url({ protocol, error: `expected an address like ${example}` }).optional();

const FINGERPRINT = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

const fingerprints = z
  .string()
  .transform((list) =>
    list
      .toUpperCase()
      .split(',')
      .map((each) => each.trim()),
  )
  .refine(
    (all) => all.every((each) => FINGERPRINT.test(each)),
    'expected 32 pairs like 14:6D:E9:…',
  );

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'expected an address like postgres://user@host/resort')
      .optional(),
    SMTP_URL: address(/^smtps?$/, 'smtp://user:password@mail.example.com:587'),
    MAIL_FROM: z.string().includes('@', 'expected an email address').optional(),
    PUBLIC_URL: address(/^https?$/, 'https://concierge.example.com'),
    TRUST_PROXY: z.string().optional(),
    SECOND_BACKUP_DIR: z.string().optional(),
    APP_ID: z
      .string()
      .regex(/^\w+(\.\w+)+$/, 'expected an identifier like com.myresort.concierge')
      .optional(),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'expected ten capitals and digits')
      .optional(),
    ANDROID_CERT_SHA256: fingerprints.optional(),
    LOG_LEVEL: z
      .enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'])
      .default('info'),
  })
  .refine((given) => given.APP_ID || !(given.APPLE_TEAM_ID || given.ANDROID_CERT_SHA256), {
    path: ['APP_ID'],
    error: 'expected the app’s identifier, beside APPLE_TEAM_ID or ANDROID_CERT_SHA256',
  });

export function readSettings(environment) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const values = parse(environmentSchema, Object.fromEntries(given));
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: values.TRUST_PROXY,
    secondBackupDir: values.SECOND_BACKUP_DIR,
    phoneApp: {
      id: values.APP_ID,
      appleTeamId: values.APPLE_TEAM_ID,
      androidCertificates: values.ANDROID_CERT_SHA256,
    },
    logLevel: values.LOG_LEVEL,
    passwordCost: 11,
  };
}
