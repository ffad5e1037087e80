import Hash from 'lucide-react-native/icons/hash';
import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/Icon';

export function ChannelFace({ channel, people, lit, size = 40 }) {
  if (channel.type === 'direct') return <Avatar {...people.partnerIn(channel)} size={size} />;
  return <IconTile icon={Hash} hue={lit ? 'accent' : 'neutral'} size={size} />;
}
