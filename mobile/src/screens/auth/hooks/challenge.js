import { createContext, use, useState } from 'react';

const ChallengeContext = createContext(null);

/** Carries a sign-in from its first screen to its second. As a route parameter, its token would show in the address. */
export const ChallengeProvider = ({ children }) => (
  <ChallengeContext value={useState(null)}>{children}</ChallengeContext>
);

/** `[{ pendingToken, method, sentTo, sentAt, lockedUntil }, setChallenge]` */
export const useChallenge = () => use(ChallengeContext);

export const justSent = (challenge) => ({ ...challenge, sentAt: Date.now() });

/** Counted on this device's clock, which may differ from the server's. */
export const lockOf = (error) => ({ lockedUntil: Date.now() + error.details.retryAfter * 1000 });
