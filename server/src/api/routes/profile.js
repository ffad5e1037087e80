import { contactChangesQuery, directory } from '@turna/common/schemas/contacts';
import { feed, feedQuery } from '@turna/common/schemas/notifications';
import { profileChange, user } from '@turna/common/schemas/users';
import { readDirectory } from '../../services/accounts/directory.js';
import { changeProfile, readProfile } from '../../services/accounts/profile.js';
import { readFeed } from '../../services/notifications.js';

export const profileRoutes = [
  {
    method: 'get',
    path: '/me',
    summary: 'My profile and organisation',
    gives: user,
    handle: (context, { actor }) => readProfile(context, actor),
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Change my signature, time zone or notification toggles',
    body: profileChange,
    gives: user,
    handle: (context, { actor, body }) => changeProfile(context, actor, body),
  },
  {
    method: 'get',
    path: '/directory',
    summary: 'Everyone in my organisation, in Turkish order, or those who changed since a counter',
    query: contactChangesQuery,
    gives: directory,
    handle: (context, { actor, query }) => readDirectory(context, actor, query),
  },
  {
    method: 'get',
    path: '/notifications',
    summary: 'My notification feed, newest first',
    query: feedQuery,
    gives: feed,
    handle: (context, { actor, query }) => readFeed(context, actor, query),
  },
];
