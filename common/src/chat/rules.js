import { isRasterImage } from '../images.js';
import { chatLimits } from '../limits.js';
import { oneLine } from '../text.js';

/** A message's reactions once one user's emoji is on or off. Emoji keep the order they came in. */
export function withReaction(reactions, { emoji, userId, on }) {
  const givers = reactions[emoji] ?? [];
  if (givers.includes(userId) === on) return reactions;
  const after = {
    ...reactions,
    [emoji]: on ? [...givers, userId] : givers.filter((id) => id !== userId),
  };
  if (after[emoji].length === 0) delete after[emoji];
  return after;
}

/** A channel's creator may take others out of it; once the creator is gone, any member may. */
export const mayRemoveMembers = (userId, { createdBy }, activeMemberIds) =>
  userId === createdBy || !activeMemberIds.includes(createdBy);

/** A message on one line, for lists and notifications. */
export const gistOf = ({ text, attachments, mail }) =>
  oneLine(mail ? `✉️ ${[mail.subject, text].filter(Boolean).join(' · ')}` : text) ||
  attachments.map(({ fileName }) => `📎 ${fileName}`).join(' ');

export const searchableText = ({ text, attachments, mail }) =>
  [text, mail?.subject, ...attachments.map(({ fileName }) => fileName)].join('\n');

export const hasThumbnail = (file) =>
  isRasterImage(file) && file.sizeBytes > 0 && file.sizeBytes <= chatLimits.previewBytes;

/** An emoji is one character to its writer, although JavaScript counts two. */
export const lengthOf = (text) => [...text].length;
