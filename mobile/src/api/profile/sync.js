import { profileLoaded } from '../../store/account';

export const profileWrites = {
  changeProfile: {
    topic: 'profile',
    lane: () => 'profile',
    send: ({ http }, changes) => http.patch('/me', changes),
    settle: ({ store }, user) => store.dispatch(profileLoaded(user)),
  },
};

export function followProfile({ http, socket, store }) {
  // A failure leaves the profile that we have, and the next connect asks again.
  const load = () =>
    http.get('/me').then(
      (user) => store.dispatch(profileLoaded(user)),
      () => {},
    );
  socket.on('connect', load);
  socket.on('profile:changed', load);
}
