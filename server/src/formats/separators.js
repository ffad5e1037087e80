/** Whether the bytes hold over `most` of the ASCII `separators`, and so would parse into too many pieces. */
export function hasMoreThan(most, separators, bytes) {
  if (bytes.length <= most) return false;
  let count = 0;
  for (const separator of Buffer.from(separators)) {
    let at = -1;
    while (count <= most && (at = bytes.indexOf(separator, at + 1)) >= 0) count += 1;
  }
  return count > most;
}
