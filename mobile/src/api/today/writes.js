export const todayKey = ['today'];

export const withTodoChange = (today, changed) => ({
  ...today,
  todos: today.todos.map((todo) => (todo.id === changed.id ? { ...todo, ...changed } : todo)),
});

export const todayWrites = {
  changeTodo: {
    topic: 'today',
    lane: ({ id }) => `todo ${id}`,
    send: ({ http }, { id, ...changes }) => http.patch(`/todos/${id}`, changes),
    settle: ({ queryClient }, todo) =>
      queryClient.setQueryData(todayKey, (today) => today && withTodoChange(today, todo)),
  },
};
