import { z } from 'zod';
import { adminLimits, contactLimits, searchLimits } from '../limits.js';
import { changeNo, email, flag, id, line, listOf, pageQuery, paragraphs, phone } from './fields.js';
import { colleague } from './users.js';

const kind = z.enum(['internal', 'external']);

const optionalText = (text) => text.nullish().transform((value) => value || null);

const distinct = (item, most) =>
  z
    .array(item)
    .max(most)
    .overwrite((values) => [...new Set(values)])
    .default([]);

export const contact = z.object({
  id,
  orgId: id,
  ownerId: id.nullable(),
  kind,
  name: z.string(),
  company: z.string().nullable(),
  title: z.string().nullable(),
  notes: z.string().nullable(),
  emails: z.array(z.string()),
  phones: z.array(z.string()),
  groupIds: z.array(id),
  shared: z.boolean(),
  searchKey: z.string(),
});

export const contactDetails = z.object({
  name: line(contactLimits.nameLength).min(1, 'Kişinin adını girin'),
  company: optionalText(line(contactLimits.nameLength)),
  title: optionalText(line(contactLimits.nameLength)),
  notes: optionalText(paragraphs(contactLimits.notesLength).trim()),
  emails: distinct(email, contactLimits.valuesOfAKind),
  phones: distinct(phone, contactLimits.valuesOfAKind),
  groupIds: distinct(id, contactLimits.groups),
  shared: z.boolean().default(false),
});

export const newContact = contactDetails.extend({ id: id.optional() });

export const contactQuery = pageQuery.extend({
  // It holds a name, which may be longer than other lists' positions.
  cursor: z.string().max(1000).optional(),
  kind: kind.optional(),
  q: line(searchLimits.queryLength).default(''),
});

export const contactChangesQuery = z.object({ since: changeNo.default(0) });

export const contactChanges = z.object({
  items: z.array(contact),
  removedIds: z.array(id),
  changeNo,
  whole: z.boolean().describe('The items are all there are, and replace what the caller holds.'),
});

export const directory = listOf(colleague).extend({ changeNo, whole: contactChanges.shape.whole });

export const contactImportQuery = z.object({ shared: flag });

export const contactImport = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  problemCount: z.int(),
  problems: z
    .array(
      z.object({
        place: z.string(),
        name: z.string(),
        value: z.string().nullable(),
        cause: z.string(),
      }),
    )
    .describe('Without a `value`, the whole row or card was left out.'),
});

export const contactGroup = z.object({
  id,
  orgId: id,
  name: z.string(),
  colleagueIds: z.array(id),
});

export const groupDetails = z.object({
  name: line(adminLimits.groupNameLength).min(1),
  colleagueIds: z.array(id).max(adminLimits.groupColleagues).optional(),
});
