import { useChannel } from '../../../api/chat/channelHooks';
import { Header } from '../../../components/Header';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { RowsSkeleton } from '../../../components/Skeleton';

/** The frame of a screen about one channel. `header` and `children` are functions of that channel. */
export function ChannelScreen({ id, header, children }) {
  const channel = useChannel(id);
  return (
    <Screen header={channel.data ? header(channel.data) : <Header />}>
      <Loaded query={channel} skeleton={<RowsSkeleton lines={2} />}>
        {children}
      </Loaded>
    </Screen>
  );
}
