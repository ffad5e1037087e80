import { useMe } from '../../api/profile/hooks';
import { FacePile } from '../FacePile';

/** The others who are, or may be, at an event. */
export function EventFaces({ event: { organiser, attendees }, size }) {
  const { id } = useMe();
  const others = [organiser, ...attendees].filter(
    ({ userId, response }) => userId !== id && response !== 'declined',
  );
  return <FacePile people={others} size={size} />;
}
