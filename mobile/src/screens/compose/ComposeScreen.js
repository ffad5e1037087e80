import { useState } from 'react';
import { View } from 'react-native';
import { useDraft } from '../../api/compose/hooks';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TextSkeleton } from '../../components/Skeleton';
import { useServices } from '../../services/context';
import { composeText } from '../../strings/compose';
import { DraftEditor } from './components/DraftEditor';
import { useNewDraft } from './hooks/useNewDraft';

function Composition({ id, params }) {
  // The first save swaps the params for the draft's id.
  const [openedWith] = useState(params);
  const saved = useDraft(id, { enabled: Boolean(params.draftId) });
  const fresh = useNewDraft(id, openedWith);
  const { draft, query } = openedWith.draftId ? saved : fresh;

  if (draft) return <DraftEditor initial={draft} saved={saved} tone={openedWith.tone} />;
  return (
    <Screen header={<Header closes title={composeText.title} />}>
      <View className="flex-1 p-4">
        <Loaded query={query} skeleton={<TextSkeleton lines={8} />} />
      </View>
    </Screen>
  );
}

export function ComposeScreen({ route: { params = {} } }) {
  const [newId] = useState(useServices().newId);
  const id = params.draftId ?? newId;
  return <Composition key={id} id={id} params={params} />;
}
