import { waitFor } from '@testing-library/react-native';
import { openQueryCache } from '../src/api/session/queryCache';

test('a burst of changes to a query is saved twice: the first and the newest', async () => {
  const saved = [];
  const storage = { setItem: async (_key, value) => saved.push(JSON.parse(value).state.data) };
  const { queryClient, close } = openQueryCache({}, storage);
  for (let count = 1; count <= 100; count += 1) queryClient.setQueryData(['unread'], count);
  await waitFor(() => expect(saved).toEqual([1, 100])).finally(close);
});
