import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { AttachmentDrop } from '../../../components/DropTarget';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Span } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { composeText, replyText } from '../../../strings/compose';
import { useComposeForm } from '../hooks/useComposeForm';
import { AttachmentBar } from './AttachmentBar';
import { DraftBody } from './DraftBody';
import { DraftHead } from './DraftHead';
import { DraftNotice } from './DraftNotice';

const SAVED_NOTE = (
  <>
    <Span aria-hidden tone="success">
      ✓{' '}
    </Span>
    {composeText.saved}
  </>
);

export function DraftEditor({ initial, saved, tone }) {
  const { gutter } = useLayout();
  const { draft, errors, progress, change, send, discard, attach, detach } = useComposeForm(
    initial,
    saved,
  );
  const [discarding, setDiscarding] = useState(false);
  const body = useRef(null);
  const addressed = initial.to.length > 0;
  const discardable = !saved.gone && (Boolean(saved.draft) || progress !== 'untouched');
  useShortcuts({ 'Control+Enter': !saved.gone && send });

  const header = (
    <Header
      closes
      title={replyText[draft.original?.mode] ?? composeText.title}
      subtitle={progress === 'saved' && !saved.gone && SAVED_NOTE}
    >
      {discardable && (
        <IconButton
          kind="quiet"
          icon={Trash}
          label={composeText.discard}
          onPress={() => setDiscarding(true)}
        />
      )}
      <Button small icon={Send} title={composeText.send} disabled={saved.gone} onPress={send} />
    </Header>
  );

  return (
    <Screen
      header={<View className="w-full max-w-[824px] self-center">{header}</View>}
      footer={<AttachmentBar files={draft.attachments} onAttach={attach} onDetach={detach} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter }}
      >
        <View className="w-full max-w-[760px] grow self-center">
          <DraftNotice {...saved} />
          <DraftHead
            draft={draft}
            errors={errors}
            autoFocus={!addressed}
            onChange={change}
            onDone={() => body.current.focus()}
          />
          <DraftBody
            ref={body}
            draft={draft}
            tone={tone}
            autoFocus={addressed && !initial.bodyText}
            onChange={change}
          />
        </View>
      </ScrollView>
      <AttachmentDrop onAttach={attach} />
      {discarding && (
        <ConfirmSheet
          title={composeText.discardQuestion}
          text={composeText.discardWarning}
          confirmTitle={composeText.discard}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
