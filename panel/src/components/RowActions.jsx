import { Pencil, Trash } from 'lucide-react';
import { Opener } from './Opener.jsx';
import { RowButton } from './RowButton.jsx';
import { useConfirm } from './useConfirm.js';

export const actionsColumn = (render) => ({ title: 'İşlemler', width: 86, render });

/** A row's buttons: one opens `editor(onClose)`, and one, with `onDelete`, deletes after a `warning`. */
export function RowActions({ of, editor, warning, onDelete, children }) {
  const confirm = useConfirm();
  const askToDelete = () =>
    confirm({
      title: `${of} silinsin mi?`,
      content: warning,
      okText: 'Sil',
      danger: true,
      run: onDelete,
      done: 'Silindi',
    });

  return (
    <div className="-mx-2.5 flex">
      <Opener as={RowButton} icon={Pencil} label="Düzenle" of={of} opens={editor} />
      {onDelete && <RowButton icon={Trash} label="Sil" of={of} onClick={askToDelete} />}
      {children}
    </div>
  );
}
