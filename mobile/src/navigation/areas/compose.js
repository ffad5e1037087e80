import { ComposeScreen } from '../../screens/compose/ComposeScreen';
import { composeText } from '../../strings/compose';

export const composeArea = {
  screens: [{ name: 'Compose', path: 'yaz', title: composeText.title, component: ComposeScreen }],
  targets: { draft: 'Compose' },
};
