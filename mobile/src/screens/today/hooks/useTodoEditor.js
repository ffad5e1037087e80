import { zodResolver } from '@hookform/resolvers/zod';
import { todoFields } from '@turna/common/schemas/today';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useTodoWrites } from '../../../api/today/hooks';
import { useDismiss } from './useDismiss';

const NEW_TODO = { text: '', people: [], dueDate: null };

const namesIn = (typed) =>
  [...new Set(typed.split(/[,;]/).map((name) => name.trim()))].filter(Boolean);
const typedFields = todoFields.extend({ people: z.preprocess(namesIn, todoFields.shape.people) });

/** The form lives outside its sheet, so that a stray tap beside the sheet loses nothing typed. */
export function useTodoEditor() {
  const { add, edit, mark } = useTodoWrites();
  const dismiss = useDismiss();
  const form = useForm({ resolver: zodResolver(typedFields) });
  const { isDirty } = form.formState;
  const [todo, setTodo] = useState(null);
  const [isOpen, setOpen] = useState(false);

  function open(chosen = NEW_TODO) {
    const { id, text, people, dueDate } = chosen;
    if (!todo || todo.id !== id || !isDirty)
      form.reset({ text, people: people.join(', '), dueDate });
    setTodo(chosen);
    setOpen(true);
  }

  function finish() {
    setOpen(false);
    setTodo(null);
  }

  const save = form.handleSubmit(async (fields) => {
    if (await (todo.id ? edit(todo, fields) : add(fields))) finish();
  });

  function remove() {
    finish();
    dismiss((dismissed) => mark(todo, { dismissed }));
  }

  return { form, isOpen, isNew: !todo?.id, open, close: () => setOpen(false), save, remove };
}
