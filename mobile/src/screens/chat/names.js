import { chatText } from '../../strings/chat';

export const titleOf = ({ type, name }) => (type === 'direct' ? name : `#${name}`);

export const firstNameOf = ({ name }) => (name === chatText.someone ? name : name.split(' ')[0]);
