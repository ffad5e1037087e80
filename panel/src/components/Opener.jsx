import { useState } from 'react';

/** A button (`as` names its component) that draws `opens(onClose)`, such as a drawer, until that closes. */
export function Opener({ as: Trigger, opens, ...props }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Trigger onClick={() => setOpen(true)} {...props} />
      {open && opens(() => setOpen(false))}
    </>
  );
}
