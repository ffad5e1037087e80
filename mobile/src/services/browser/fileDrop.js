const carriesFiles = (event) => event.dataTransfer.types.includes('Files');
const asPicked = (files) =>
  [...files].map((file) => ({ fileName: file.name, mimeType: file.type, file }));

/** Hears files that are dragged onto the page, or pasted into it. */
export function onFileDrop({ onHover, onDrop }) {
  const listening = new AbortController();
  const listen = (name, listener) =>
    document.addEventListener(name, listener, { signal: listening.signal });

  listen('dragover', (event) => {
    if (!carriesFiles(event)) return;
    event.preventDefault();
    onHover(true);
  });
  listen('dragleave', (event) => event.relatedTarget || onHover(false));
  listen('drop', (event) => {
    if (!carriesFiles(event)) return;
    event.preventDefault();
    onHover(false);
    onDrop(asPicked(event.dataTransfer.files));
  });
  listen('paste', ({ clipboardData: { files, types } }) => {
    // Office programs add a picture of whatever text is copied.
    if (files.length > 0 && !types.includes('text/plain')) onDrop(asPicked(files));
  });

  return () => listening.abort();
}
