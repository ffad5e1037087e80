import { useQuery } from '@tanstack/react-query';
import { compareCodes } from '@turna/common/text';
import { useCallback } from 'react';
import { useWaiting, useWrite } from '../outbox/hooks';
import { useSession } from '../session/context';

const queryKey = ['senderRules'];

const withRule = (rules, changed) =>
  [...rules.filter(({ email }) => email !== changed.email), changed]
    .filter(({ rule }) => rule)
    .sort((left, right) => compareCodes(left.email, right.email));

export const senderRulesQuery = ({ http }) => ({
  queryKey,
  queryFn: async () => (await http.get('/sender-rules')).items,
});

/** A query of `[{ email, rule }]`. */
export function useSenderRules() {
  const waiting = useWaiting('setSenderRule');
  return useQuery({
    ...senderRulesQuery(useSession()),
    select: useCallback(
      (rules) => waiting.reduce((shown, { payload }) => withRule(shown, payload), rules),
      [waiting],
    ),
  });
}

/** Takes `{ email, rule }`: 'blocked', a priority for all of that sender's new mail, or null for neither. */
export const useSetSenderRule = () => useWrite('setSenderRule');

export const senderRuleWrites = {
  setSenderRule: {
    topic: 'senderRules',
    lane: () => 'sender rules',
    send: ({ http }, change) => http.put('/sender-rules', change),
    settle: ({ queryClient }, _, change) =>
      queryClient.setQueryData(queryKey, (rules) => rules && withRule(rules, change)),
  },
};
