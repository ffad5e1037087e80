const counted = (count, what) => `${count.toLocaleString('tr')} ${what}`;

export function tallyOf({ imported, alreadyThere }, what) {
  const tally = `${counted(imported, what)} aktarıldı`;
  return alreadyThere > 0 ? `${tally}, ${counted(alreadyThere, what)} zaten vardı` : tally;
}

export function Skipped({ what, lines, count = lines.length }) {
  if (count === 0) return null;
  return (
    <details className="text-[13px]">
      <summary className="cursor-pointer text-warning">{counted(count, what)} alınamadı</summary>
      <ul className="mt-1 text-textMuted">
        {lines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
    </details>
  );
}
