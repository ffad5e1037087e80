import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { IconButton } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceSheet';

/** Opens a sheet of `actions`, each `{ title, icon, hue?, run }`. False ones are left out. */
export function MenuButton({ label, title = label, actions, ...button }) {
  const [open, setOpen] = useState(false);
  const offered = actions.filter(Boolean);
  return (
    <>
      <IconButton
        kind="quiet"
        icon={EllipsisVertical}
        label={label}
        onPress={() => setOpen(true)}
        {...button}
      />
      {open && (
        <ChoiceSheet
          title={title}
          options={offered.map(({ run, ...row }, value) => ({ ...row, value }))}
          onChoose={(index) => offered[index].run()}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
