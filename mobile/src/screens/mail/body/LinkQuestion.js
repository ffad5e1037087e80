import Eye from 'lucide-react-native/icons/eye';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { CardList, CardRow } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { bodyText } from '../../../strings/mailBody';

/** `misleads` is the sanitiser's mark: the site that a link's text names, then the host it leads to. */
export function LinkQuestion({ misleads, onConfirm, onClose }) {
  const [named, real] = misleads.split(' ');
  return (
    <ConfirmSheet
      title={bodyText.linkQuestion}
      text={bodyText.linkWarning}
      confirmTitle={bodyText.openAnyway}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <CardList>
        <CardRow icon={Eye} title={named} hint={bodyText.linkShows} />
        <CardRow icon={TriangleAlert} hue="warning" title={real} hint={bodyText.linkLeadsTo} />
      </CardList>
    </ConfirmSheet>
  );
}
