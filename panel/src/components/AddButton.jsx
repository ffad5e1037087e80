import { Button } from 'antd';
import { Plus } from 'lucide-react';
import { Opener } from './Opener.jsx';

/** A page's primary button. */
export function AddButton(props) {
  return <Opener as={Button} type="primary" icon={<Plus size={16} />} {...props} />;
}
