/** A browser shows the file from memory. */
export const prepareForViewing = (file) => file;

/** Nothing that was viewed is kept. */
export const clearViewedFiles = () => {};

const download = (file) => {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  });
  link.click();
  // Safari reads the address only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
};

const isTouchDevice = () => window.matchMedia('(pointer: coarse)').matches;

/** Opens a phone browser's share sheet. At a desk, or where there is none, downloads the file. */
export const shareFile = async ({ name, mimeType, content }) => {
  const files = [new File([content], name, { type: mimeType })];
  if (isTouchDevice() && navigator.canShare?.({ files })) {
    try {
      await navigator.share({ files });
      return 'shared';
    } catch (error) {
      if (error.name === 'AbortError') return 'shared';
    }
  }
  download(files[0]);
  return 'downloaded';
};

/** Downloads are the browser's to list. */
export const listSavedFiles = () => [];
