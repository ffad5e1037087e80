export async function removeKeys(storage, isUnwanted) {
  const keys = await storage.keys();
  await Promise.all(keys.filter(isUnwanted).map((key) => storage.removeItem(key)));
}
