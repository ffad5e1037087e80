import { Inbox } from 'lucide-react';

/** The panel's pages, in the sidebar's order. Each is fetched when first opened. */
export const sections = [
  {
    path: '/posta-kutulari',
    label: 'Posta kutuları',
    icon: Inbox,
    load: async () => (await import('../pages/mailboxes/MailboxesPage.jsx')).MailboxesPage,
  },
];
