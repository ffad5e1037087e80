import { Ban, Check, Hourglass, Lock } from 'lucide-react';
import { Tag } from '../../components/Tag.jsx';

const STANDINGS = {
  active: { label: 'Etkin', icon: Check, tone: 'success' },
  waiting: { label: 'Bekliyor', icon: Hourglass, tone: 'blue' },
  locked: { label: 'Kilitli', icon: Lock, tone: 'warning' },
  disabled: { label: 'Devre dışı', icon: Ban, tone: 'plain' },
};

export function standingOf({ disabled, lockedUntil, activated }) {
  if (disabled) return 'disabled';
  if (lockedUntil) return 'locked';
  return activated ? 'active' : 'waiting';
}

const minutesUntil = (instant) =>
  Math.max(1, Math.ceil((Date.parse(instant) - Date.now()) / 60_000));

export function StandingTag({ user }) {
  const standing = standingOf(user);
  const { label, ...look } = STANDINGS[standing];
  return (
    <Tag {...look}>
      {label}
      {standing === 'locked' && ` · ${minutesUntil(user.lockedUntil)} dk`}
    </Tag>
  );
}
