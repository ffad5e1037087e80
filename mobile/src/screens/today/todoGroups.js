const ORDER = ['overdue', 'today', 'later', 'undated', 'done'];

function groupOf({ id, dueDate, done }, today, justTicked) {
  if (done && !justTicked.includes(id)) return 'done';
  if (!dueDate) return 'undated';
  if (dueDate === today) return 'today';
  return dueDate < today ? 'overdue' : 'later';
}

/**
 * `[{ name, todos }]` from to-dos in order of due date, overdue ones first. Those `justTicked` keep
 * their place, so that no other row slides under the thumb.
 */
export function groupTodos(todos, today, justTicked) {
  return ORDER.flatMap((name) => {
    const own = todos.filter((todo) => groupOf(todo, today, justTicked) === name);
    // Only the top of a long group shows, and there the freshest matter most.
    if (name === 'overdue' || name === 'undated') own.reverse();
    return own.length > 0 ? { name, todos: own } : [];
  });
}
