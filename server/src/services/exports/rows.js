const PAGE = 500;

/** Every row of `list(space, { after, limit })`, holding one page and no transaction between pages. */
export async function* everyRow(readSpace, list) {
  let page = [];
  do {
    const after = page.at(-1);
    page = await readSpace((space) => list(space, { after, limit: PAGE }));
    yield* page;
  } while (page.length === PAGE);
}
