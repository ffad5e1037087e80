import { useMe } from '../api/profile/hooks';
import { settingsText } from '../strings/settings';
import { Avatar } from './Avatar';
import { Tap } from './Tap';

/** The user's own face, which leads to Ayarlar. */
export function SettingsButton({ onPress }) {
  const { displayName, email } = useMe();
  return (
    <Tap label={settingsText.title} className="rounded-full" onPress={onPress}>
      <Avatar name={displayName} email={email} hue="accent" size={44} />
    </Tap>
  );
}
