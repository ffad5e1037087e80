import { profileLoaded } from '../../store/account';
import { inKnownZone } from './knownZone';

export function takeInProfile({ services, store, refresh }, profile) {
  const user = inKnownZone(profile, services);
  const moved = store.getState().account.user?.timeZone !== user.timeZone;
  store.dispatch(profileLoaded(user));
  // The server cuts days by the user's zone.
  if (moved) refresh();
  return user;
}

/** The store holds the profile. As a query, an answer that a write has outdated is cancelled. */
export const profileQuery = (session) => ({
  queryKey: ['profile'],
  queryFn: async ({ signal }) => takeInProfile(session, await session.http.get('/me', { signal })),
  meta: { transient: true },
});
