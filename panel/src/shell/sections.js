import { BookUser, Building2, CalendarDays, Inbox, Tags, UsersRound } from 'lucide-react';

/** The panel's pages, in the sidebar's order. Each is fetched when first opened. */
export const sections = [
  {
    path: '/kullanicilar',
    label: 'Kullanıcılar',
    icon: UsersRound,
    load: async () => (await import('../pages/users/UsersPage.jsx')).UsersPage,
  },
  {
    path: '/posta-kutulari',
    label: 'Posta kutuları',
    icon: Inbox,
    load: async () => (await import('../pages/mailboxes/MailboxesPage.jsx')).MailboxesPage,
  },
  {
    path: '/rehber',
    label: 'Rehber',
    icon: BookUser,
    load: async () => (await import('../pages/directory/DirectoryPage.jsx')).DirectoryPage,
  },
  {
    path: '/gruplar',
    label: 'Gruplar',
    icon: Tags,
    load: async () => (await import('../pages/groups/GroupsPage.jsx')).GroupsPage,
  },
  {
    path: '/tatiller',
    label: 'Resmî tatiller',
    icon: CalendarDays,
    load: async () => (await import('../pages/holidays/HolidaysPage.jsx')).HolidaysPage,
  },
  {
    path: '/kurum',
    label: 'Kurum',
    icon: Building2,
    load: async () => (await import('../pages/organisation/OrganisationPage.jsx')).OrganisationPage,
  },
];
