import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { outgoingMail } from '@turna/common/schemas/sending';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useWriteDraft } from '../../../api/compose/hooks';
import { useFilePicker } from '../../../api/uploads/hooks';
import { useAskBeforeUnload } from '../../../hooks/useAskBeforeUnload';
import { useToast } from '../../../hooks/useToast';
import { composeText } from '../../../strings/compose';
import { filesError, filesThatFit } from '../fileLimits';
import { useAutosave } from './useAutosave';

/** A draft being written. It follows `initial` until the first edit; once `gone`, it is saved no more. */
export function useComposeForm(initial, { gone }) {
  const navigation = useNavigation();
  const write = useWriteDraft();
  const picker = useFilePicker();
  const toast = useToast();
  const form = useForm({ defaultValues: initial, resolver: zodResolver(outgoingMail) });
  const draft = useWatch({ control: form.control });
  const [progress, setProgress] = useState('untouched');
  // A ref, because a second tap on Gönder can come before the next render.
  const finished = useRef(false);

  useEffect(() => {
    if (progress === 'untouched' && !gone) form.reset(initial);
  }, [form, initial, progress, gone]);

  function change(field, value) {
    form.setValue(field, value);
    form.clearErrors(field);
    setProgress('unsaved');
  }

  function store() {
    const values = form.getValues();
    return write('saveDraft', { ...values, attachments: filesThatFit(values.attachments) });
  }

  async function save() {
    if (finished.current || gone) return;
    setProgress('saved');
    // From now on, a reload of the page reopens this draft.
    if (await store()) navigation.replaceParams({ draftId: initial.id });
    else setProgress('unsaved');
  }

  useAskBeforeUnload(progress === 'unsaved' && !gone);
  useAutosave({
    onDue: () => progress === 'unsaved' && save(),
    async onLeave() {
      if (finished.current || gone || progress === 'untouched') return;
      if (progress === 'unsaved' && !(await store())) return;
      const fitting = filesThatFit(draft.attachments);
      const excess = draft.attachments.filter((file) => !fitting.includes(file));
      toast.show(excess.length > 0 ? composeText.savedWithoutSome : composeText.saved);
      await picker.forget(excess);
    },
  });

  async function finish(kind) {
    if (finished.current) return false;
    finished.current = true;
    finished.current = await write(kind, form.getValues());
    if (finished.current) navigation.goBack();
    return finished.current;
  }

  function changeFiles(update) {
    change('attachments', update(form.getValues('attachments')));
    return save();
  }

  function send() {
    const tooMuch = filesError(draft.attachments);
    if (tooMuch) toast.show(tooMuch, { tone: 'danger' });
    else form.handleSubmit(() => finish('sendMail'))();
  }

  return {
    draft,
    errors: form.formState.errors,
    progress,
    change,
    send,
    discard: async () => (await finish('discardDraft')) && toast.show(composeText.discarded),
    attach: (added) => added.length > 0 && changeFiles((files) => [...files, ...added]),
    async detach(file) {
      await changeFiles((files) => files.filter(({ id }) => id !== file.id));
      await picker.forget([file]);
    },
  };
}
