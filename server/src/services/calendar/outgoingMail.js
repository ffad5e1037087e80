import { withoutTag } from '@turna/common/addresses';
import { occurrenceOf } from '@turna/common/calendar/occurrences';
import { formatEventTime, formatRepeat } from '@turna/common/calendar/wording';
import escapeHtml from 'escape-html';
import { writeCalendar, writeSeries } from '../../formats/icalendar/write.js';
import { findAddressee } from '../../repositories/accounts/users.js';
import { queueMail } from '../mail/outgoing/queue.js';
import { HEADINGS, notifyOfEvent } from './notices.js';

const NEWS = {
  invited: { method: 'REQUEST', verb: 'sizi bu etkinliğe davet ediyor' },
  updated: { method: 'REQUEST', verb: 'bu etkinliği güncelledi' },
  cancelled: { method: 'CANCEL', verb: 'bu daveti iptal etti' },
};

const ANSWERS = {
  accepted: { heading: 'Kabul edildi', verb: 'daveti kabul etti' },
  tentative: { heading: 'Belki', verb: 'daveti “belki” diye yanıtladı' },
  declined: { heading: 'Reddedildi', verb: 'etkinliğe katılmayacak' },
};

function send(space, actor, series, { from, to, occurrence, method, heading, verb }) {
  const event = occurrenceOf(series, occurrence);
  const facts = [
    event.title,
    `Zaman: ${formatEventTime(event, actor.timeZone)}${event.allDay ? '' : ` (${actor.timeZone})`}`,
    !occurrence && series.repeat && `Yineleme: ${formatRepeat(series.repeat)}`,
    event.location && `Yer: ${event.location}`,
  ];
  const paragraphs = [
    `${actor.displayName} ${verb}.`,
    facts.filter(Boolean).join('\n'),
    method === 'REQUEST' && event.notes,
  ].filter(Boolean);

  return queueMail(space, actor.userId, {
    from,
    to: to.map(({ name, email }) => ({ name, email })),
    subject: `${heading}: ${event.title}`,
    text: paragraphs.join('\n\n'),
    html: paragraphs.map((text) => `<p>${escapeHtml(text).replaceAll('\n', '<br>')}</p>`).join(''),
    icalEvent: {
      method,
      filename: 'davet.ics',
      content: writeCalendar([series], [writeSeries(series, { method, occurrence })], method),
    },
  });
}

/**
 * Mails those `invited`, `updated` and `cancelled`, and notifies the colleagues among them.
 * Someone new is always sent the whole series.
 */
export async function tellAttendees(space, actor, series, { occurrence: changed, ...groups }) {
  for (const [news, to] of Object.entries(groups)) {
    if (to.length === 0) continue;
    const heading = HEADINGS[news];
    const occurrence = news === 'invited' ? null : changed;
    // A CANCEL names those whom it concerns, not those who stay.
    const attendees = news === 'cancelled' ? to : series.attendees;
    await send(space, actor, { ...series, attendees }, { ...NEWS[news], heading, to, occurrence });
    const event = { id: series.id, ...occurrenceOf(series, occurrence) };
    await notifyOfEvent(
      space,
      to.flatMap(({ userId }) => userId ?? []),
      heading,
      event,
    );
  }
}

/** The answer goes out from the alias that was invited, since the organiser knows no other address. */
export async function tellOrganiser(space, actor, series, { occurrence, attendee }) {
  const { emails } = await findAddressee(space, actor.userId);
  const email = emails.find((own) => own === withoutTag(attendee.email)) ?? actor.email;
  await send(
    space,
    actor,
    { ...series, attendees: [attendee] },
    {
      ...ANSWERS[attendee.response],
      method: 'REPLY',
      from: { name: actor.displayName, email },
      to: [series.organiser],
      occurrence,
    },
  );
}
