import { chatKeys } from './keys';

/** Live events keep the list current only while the connection that it was `listedOn` lasts. */
export const channelsQuery = ({ http, socket }) => ({
  queryKey: chatKeys.channels,
  async queryFn() {
    const listedOn = socket.id ?? null;
    return (await http.get('/channels')).items.map((channel) => ({ ...channel, listedOn }));
  },
});
