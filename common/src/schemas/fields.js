import { z } from 'zod';
import { listLimits } from '../limits.js';
import { toE164 } from '../phone.js';
import { oneLine, storable } from '../text.js';

const REQUIRED = 'Bu alan boş bırakılamaz';
const BAD_DAY = 'Geçerli bir tarih girin';
const BAD_INSTANT = 'Geçerli bir tarih ve saat girin';

function turkishMessage({ code, input, origin, minimum, maximum }) {
  const unit = { string: ' karakter', array: ' öğe' }[origin] ?? '';
  if (input === undefined || input === '') return REQUIRED;
  if (code === 'too_small') return `En az ${minimum}${unit} olmalı`;
  if (code === 'too_big') return `En fazla ${maximum}${unit} olabilir`;
  return 'Geçersiz değer';
}

// jitless: the pages' content policy forbids eval, which zod would otherwise probe for.
z.config({ customError: turkishMessage, jitless: true });

export const id = z.uuid('Geçersiz kimlik').toLowerCase();

// PostgreSQL has no year 0, and no offset of 16 hours or more.
export const instant = z.iso
  .datetime({ offset: true, error: BAD_INSTANT })
  .refine((text) => !/^0000|[+-](1[6-9]|2\d):\d\d$/.test(text), BAD_INSTANT);

// Room is left at both ends, so that a day counted from this one still has a year of four digits.
export const day = z.iso
  .date({ error: BAD_DAY, abort: true })
  .refine((text) => text >= '1100' && text < '9900', BAD_DAY);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, { error: 'E-posta adresini girin', abort: true })
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, { error: 'Geçerli bir e-posta adresi girin', abort: true })
  .regex(/@.+\./, 'Geçerli bir e-posta adresi girin')
  .meta({ format: 'email' });

export const phone = z
  .string()
  .trim()
  .max(40, { abort: true })
  .refine(toE164, 'Geçerli bir telefon numarası girin')
  .transform(toE164);

export const timeZone = z
  .string()
  .max(64)
  .refine((name) => {
    try {
      return Boolean(new Intl.DateTimeFormat('tr', { timeZone: name }));
    } catch {
      return false;
    }
  }, 'Bilinmeyen saat dilimi');

/** Text of one line, such as a name or a subject. */
export const line = (longest) => z.string().overwrite(oneLine).max(longest);

/** Text that keeps its line breaks. */
export const paragraphs = (longest) => z.string().overwrite(storable).max(longest);

/** A change counter's value, also as it comes in a query string. */
export const changeNo = z.coerce.number().int().min(0);

/** A switch in a query string. */
export const flag = z.stringbool().default(false).meta({ type: 'boolean' });

export const byId = z.object({ id });

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(listLimits.largestPage).default(listLimits.usualPage),
  cursor: z.string().max(400).optional(),
});

export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
