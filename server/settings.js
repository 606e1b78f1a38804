import { z } from 'zod';

import { parse } from './refusal.js';

const address = (protocol, example) =>
  z.url({ protocol, error: `expected an address like ${example}` }).optional();

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected an address like postgres://user@host/resort')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@mail.example.com:587'),
  MAIL_FROM: z.string().includes('@', 'expected an email address').optional(),
  PUBLIC_URL: address(/^https?$/, 'https://concierge.example.com'),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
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
    logLevel: values.LOG_LEVEL,
    passwordCost: 11,
  };
}
