const ADDRESS = /^[^\s@]+@[^\s@]+$/;

// A password may hold any sign, so only a tab parts more than two cells.
function cellsOf(line) {
  if (line.includes('\t')) return line.split('\t').filter((cell) => cell.trim());
  const [, first, rest] = line.match(/^\s*([^\s;,]*)\s*[;,]?\s*(.*)$/s);
  return [first, rest].filter(Boolean);
}

function accountIn(line) {
  const cells = cellsOf(line);
  const at = cells.findIndex((cell) => ADDRESS.test(cell.trim()));
  if (at < 0) return { problem: 'Satır bir e-posta adresiyle başlamalı' };
  const email = cells[at].trim().replaceAll('İ', 'i').toLowerCase();
  const rest = cells.slice(at + 1);
  if (rest.length === 0) return { email, problem: 'Şifre eksik' };
  if (rest.length > 2) return { email, problem: 'Adresten sonra en fazla iki sütun olabilir' };
  return { email, username: rest.length === 2 ? rest[0].trim() : email, password: rest.at(-1) };
}

/**
 * Old accounts, as typed or pasted from a spreadsheet: on each line an address, perhaps a user name,
 * and a password. Gives each line's `text` with `{ email, username, password }` or its `problem`.
 * Headings above the first address, and columns before it, are passed over.
 */
export function readAccountList(pasted) {
  const lines = pasted.split(/\r\n?|\n/).filter((line) => line.trim());
  const first = lines.findIndex((line) => line.includes('@'));
  return lines.slice(Math.max(first, 0)).map((text) => ({ text, ...accountIn(text) }));
}
