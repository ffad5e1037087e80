import { profileLoaded } from '../../store/account';

function takeIn({ store, refresh }, user) {
  const moved = store.getState().account.user?.timeZone !== user.timeZone;
  store.dispatch(profileLoaded(user));
  // The server cuts days by the user's zone.
  if (moved) refresh();
  return user;
}

const changeProfile = {
  topic: 'profile',
  lane: () => 'profile',
  send: ({ http }, changes) => http.patch('/me', changes),
  settle: takeIn,
};

export const profileWrites = {
  changeProfile,
  setSignature: { ...changeProfile, authored: true, replacesFailed: () => true },
};

/** The store holds the profile. As a query, an answer that a write has outdated is cancelled. */
export const profileQuery = (session) => ({
  queryKey: ['profile'],
  queryFn: async ({ signal }) => takeIn(session, await session.http.get('/me', { signal })),
  meta: { transient: true },
});
