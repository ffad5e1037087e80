import { addDays, dayOf, DEFAULT_TIME_ZONE } from '@turna/common/days';
import { storeMessage } from '@turna/server/services/mail/store';
import { createTodo } from '@turna/server/services/today/todos';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** What arriving mail cannot show on Bugün: an overdue to-do of Deniz's own, and a question that nobody answered. */
export async function seedToday(context, { deniz }) {
  await createTodo(context, deniz, {
    id: '3f1c9a52-7b0e-4d61-9a34-5c2e8f6b1d07',
    text: 'Araç kasko tekliflerini karşılaştır',
    people: ['Onur Güneş'],
    dueDate: addDays(dayOf(Date.now(), DEFAULT_TIME_ZONE), -1),
  });
  await context.db.inSpace(deniz.orgId, (space) =>
    storeMessage(space, {
      id: '8d47e0b3-2a6f-4c95-b1d8-97f3a4c60e21',
      userId: deniz.userId,
      state: 'sent',
      folderKind: 'sent',
      receivedAt: new Date(Date.now() - WEEK_MS),
      from: { name: deniz.displayName, email: deniz.email },
      to: [{ name: 'Levent Sarı', email: 'levent@trakyalastik.example' }],
      subject: 'Kış lastiği teslim tarihi',
      bodyText:
        'Levent Bey merhaba,\n\nKalan 24 lastiği hangi gün teslim edebilirsiniz?\n\nİyi çalışmalar,\nDeniz Aksoy',
    }),
  );
}
