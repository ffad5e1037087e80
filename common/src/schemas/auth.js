import { z } from 'zod';
import { signInLimits } from '../limits.js';
import { email, id, instant } from './fields.js';
import { user } from './users.js';

const { codeDigits, shortestPassword, longestPassword } = signInLimits;

const token = z.string().min(1).max(200);

const code = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${codeDigits}}$`), `${codeDigits} haneli kodu girin`);

export const credentials = z.object({
  email,
  password: z.string().min(1, 'Şifrenizi girin').max(longestPassword),
});

export const challenge = z.object({
  pendingToken: token,
  method: z.enum(['authenticator', 'sms', 'email']),
  sentTo: z.string().nullable(),
});

export const codeAnswer = z.object({ pendingToken: token, code });

export const codeRequest = z.object({ pendingToken: token });

export const session = z.object({ token, expiresAt: instant, user });

export const activationLink = z.object({ token });

export const activationOffer = z.object({
  email: z.string(),
  displayName: z.string(),
  organisationName: z.string(),
  method: challenge.shape.method,
  sentTo: challenge.shape.sentTo,
  authenticator: z.object({ secret: z.string(), uri: z.string() }),
});

export const activation = z.object({
  token,
  password: z
    .string()
    .min(shortestPassword, {
      error: `Şifre en az ${shortestPassword} karakter olmalı`,
      abort: true,
    })
    .max(longestPassword)
    .refine(
      (password) => new Set(password).size >= 5 && /\D/.test(password),
      'Bu şifre kolay tahmin edilir; farklı harfler de kullanın',
    ),
  authenticatorCode: code.optional(),
});

export const passwordProof = z.object({ currentPassword: credentials.shape.password });

export const passwordChange = passwordProof.extend({ password: activation.shape.password });

export const authenticatorSetup = passwordProof.extend({
  secret: z.string().regex(/^[A-Z2-7]{32}$/),
  authenticatorCode: code,
});

export const accountSecurity = challenge.omit({ pendingToken: true }).extend({
  recoveryEmail: z.string(),
  devices: z.array(
    z.object({ id, device: z.string().nullable(), createdAt: instant, current: z.boolean() }),
  ),
});
