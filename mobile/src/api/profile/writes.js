import { takeInProfile } from './queries';

const changeProfile = {
  topic: 'profile',
  lane: () => 'profile',
  send: ({ http }, changes) => http.patch('/me', changes),
  settle: takeInProfile,
};

export const profileWrites = {
  changeProfile,
  setSignature: { ...changeProfile, authored: true, replacesFailed: () => true },
};
