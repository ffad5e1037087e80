import { View } from 'react-native';
import { useMe } from '../../../api/profile/hooks';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

export function ProfileCard() {
  const { displayName, email, title, organisation } = useMe();
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <Avatar name={displayName} email={email} hue="accent" size={56} />
      <View className="flex-1">
        <Text size="heading">{displayName}</Text>
        <Text size="caption" tone="textSoft">
          {[title, organisation.name].filter(Boolean).join(' · ')}
        </Text>
        <Text size="caption" tone="textMuted" selectable>
          {email}
        </Text>
      </View>
    </Card>
  );
}
