import { nameHits } from '@turna/common/turkish';
import { Avatar } from '../../../components/Avatar';
import { MarkedText } from '../../../components/MarkedText';
import { Text } from '../../../components/Text';
import { channelText } from '../../../strings/chat';
import { ListRow } from './ListRow';

export function PersonRow({ person: { name, email, title, disabled }, typed = '', ...row }) {
  const hint = disabled ? channelText.closed : (title ?? email);
  return (
    <ListRow label={`${name}. ${hint}`} face={<Avatar name={name} email={email} />} {...row}>
      <MarkedText hits={nameHits(name, typed)} weight="semibold" lines={1}>
        {name}
      </MarkedText>
      <Text size="caption" tone="textMuted" lines={1}>
        {hint}
      </Text>
    </ListRow>
  );
}
