import { mailLimits } from '@turna/common/limits';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { useFailedSignature, useMe, useSetSignature } from '../../../api/profile/hooks';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FailedSave } from '../../../components/FailedSave';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { GroupLabel } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { commonText } from '../../../strings/common';
import { settingsText } from '../../../strings/settings';

export function SignatureSetting() {
  const { signature } = useMe();
  const setSignature = useSetSignature();
  const failed = useFailedSignature();
  const [editing, setEditing] = useState(false);
  // Kept outside the sheet, so that a stray tap beside it loses nothing.
  const [typed, setTyped] = useState(null);

  async function save() {
    if (typed !== null && !(await setSignature({ signature: typed.trim() }))) return;
    setTyped(null);
    setEditing(false);
  }

  return (
    <View>
      <GroupLabel>{settingsText.signature}</GroupLabel>
      <Card>
        <Tap
          label={`${settingsText.editSignature}. ${signature || settingsText.noSignature}`}
          feedback="row"
          className="flex-row items-center gap-3 p-3.5"
          onPress={() => setEditing(true)}
        >
          <Text size="secondary" tone={signature ? 'textSoft' : 'textMuted'} className="flex-1">
            {signature || settingsText.noSignature}
          </Text>
          <Icon as={Pencil} size={18} tone="accentText" />
        </Tap>
        {failed && <FailedSave entry={failed} className="mx-2 mb-2" />}
      </Card>
      {editing && (
        <Sheet
          title={settingsText.editSignature}
          subtitle={settingsText.signatureHint}
          onClose={() => setEditing(false)}
        >
          <Field
            multiline
            autoFocus
            label={settingsText.signature}
            maxLength={mailLimits.signatureLength}
            value={typed ?? signature}
            onChangeText={setTyped}
          />
          <Button title={commonText.save} onPress={save} />
        </Sheet>
      )}
    </View>
  );
}
