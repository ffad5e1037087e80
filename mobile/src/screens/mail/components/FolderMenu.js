import FolderPen from 'lucide-react-native/icons/folder-pen';
import FolderX from 'lucide-react-native/icons/folder-x';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MailOpen from 'lucide-react-native/icons/mail-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useFolderWrites } from '../../../api/mail/folderHooks';
import { useSession } from '../../../api/session/context';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ShortcutSheet } from '../../../components/ShortcutSheet';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { folderText, mailText } from '../../../strings/mail';
import { shortcutText } from '../../../strings/shortcuts';
import { FolderNameSheet } from './FolderNameSheet';
import { MenuButton } from './MenuButton';

export function FolderMenu({ folder, onSelectAll, onMarkAllRead }) {
  const { refresh, services } = useSession();
  const { remove } = useFolderWrites();
  const [sheet, setSheet] = useState(null);
  const opens = (name) => () => setSheet(name);
  const isCustom = folder.kind === 'custom';
  useShortcuts({ '?': opens('shortcuts') }, { under: 'Message' });

  const actions = [
    onSelectAll && { title: mailText.selectAll, icon: ListChecks, run: onSelectAll },
    onMarkAllRead && { title: folderText.markAllRead, icon: MailOpen, run: onMarkAllRead },
    // A browser has no pull to refresh.
    { title: mailText.refresh, icon: RefreshCw, run: () => refresh('mail') },
    services.onShortcut && { title: shortcutText.title, icon: Keyboard, run: opens('shortcuts') },
    isCustom && { title: folderText.rename, icon: FolderPen, run: opens('rename') },
    isCustom && { title: folderText.remove, icon: FolderX, hue: 'danger', run: opens('remove') },
  ];

  return (
    <>
      <MenuButton label={folderText.actions} title={folder.name} actions={actions} />
      {sheet === 'shortcuts' && <ShortcutSheet keys={shortcutText.mail} onClose={opens(null)} />}
      {sheet === 'rename' && <FolderNameSheet folder={folder} onClose={opens(null)} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={folderText.removeQuestion(folder.name)}
          text={folderText.removeWarning(folder.totalCount)}
          confirmTitle={folderText.remove}
          onConfirm={() => remove(folder)}
          onClose={opens(null)}
        />
      )}
    </>
  );
}
