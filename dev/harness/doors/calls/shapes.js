/** A call whose `:id` is a new thing of that kind. */
export const on =
  (kind, more) =>
  async ({ idOf }) => ({
    ...more,
    params: { id: await idOf[kind](), ...more?.params },
  });

/** A call that names nobody's thing. */
export const own = (call) => () => ({ ...call, others: 'own' });

/** What comes of creating a thing under an id that someone else's has. */
export const TAKEN_ID = { others: [409], rivals: 'own' };

export const REFUSED = [400, 403, 404, 409];
export const CROSSED = { crossed: true, others: REFUSED };

/** For a thing that colleagues may see, but not change. */
export const SEEN_ONLY = { others: [403, 404], rivals: [404] };

export function formWith(content) {
  const form = new FormData();
  form.set('file', new File([content], 'dosya'));
  return form;
}

export const bytes = (content) => new Blob([content], { type: 'application/octet-stream' });
