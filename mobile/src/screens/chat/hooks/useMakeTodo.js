import { gistOf } from '@turna/common/chat/rules';
import { assistantLimits } from '@turna/common/limits';
import { shorten } from '@turna/common/text';
import { capitalise } from '@turna/common/turkish';
import { useMe } from '../../../api/profile/hooks';
import { useTodoWrites } from '../../../api/today/hooks';
import { useToast } from '../../../hooks/useToast';
import { joinText } from '../../../strings/joins';

/** `makeTodo(message, author)` puts a chat message among the to-dos of Bugün. */
export function useMakeTodo() {
  const me = useMe();
  const { add } = useTodoWrites();
  const toast = useToast();

  return async (message, author) => {
    const { id, channelId, parentId } = message;
    const gist = gistOf(message);
    const callingMe = `@${me.displayName} `;
    const words = gist.startsWith(callingMe) ? capitalise(gist.slice(callingMe.length)) : gist;
    const queued = await add({
      text: shorten(words, assistantLimits.todoLength),
      people: author.id === me.id ? [] : [author.name],
      dueDate: null,
      chatMessage: { id, channelId, parentId },
    });
    if (queued) toast.show(joinText.todoMade);
  };
}
