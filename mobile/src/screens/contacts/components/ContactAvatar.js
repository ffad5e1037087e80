import { Avatar } from '../../../components/Avatar';

export const ContactAvatar = ({ contact: { name, emails }, size }) => (
  <Avatar name={name} email={emails[0] ?? name} size={size} />
);
