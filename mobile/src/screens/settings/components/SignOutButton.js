import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAccount } from '../../../api/session/context';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { selectOutbox } from '../../../store/outbox';
import { settingsText } from '../../../strings/settings';

export function SignOutButton() {
  const { signOut } = useAccount();
  const unsent = useSelector(selectOutbox).length;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        icon={LogOut}
        title={settingsText.signOut}
        className="mt-2"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={settingsText.signOutQuestion}
          text={settingsText.signOutWarning(unsent)}
          confirmTitle={settingsText.signOut}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
