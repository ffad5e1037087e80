import { Header } from '../../components/Header';
import { channelText } from '../../strings/chat';
import { ChannelScreen } from './components/ChannelScreen';
import { ChannelSettings } from './components/ChannelSettings';
import { MemberList } from './components/MemberList';

export const ChannelDetailsScreen = ({ route }) => (
  <ChannelScreen id={route.params.id} header={() => <Header title={channelText.details} />}>
    {(channel) => (
      <MemberList channel={channel}>
        <ChannelSettings channel={channel} />
      </MemberList>
    )}
  </ChannelScreen>
);
