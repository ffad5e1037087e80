/** Leaves the calls that match unanswered. The function that it gives fails them, and all later ones. */
export async function holdCalls(page, pattern) {
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route(pattern, (route) => failing.then(() => route.fulfill({ status: 500 })));
  return fail;
}
