import type { FileSystem, OutputFile, PickedFile } from '@/platform/fileSystem';
import type { PdfPrinter } from '@/platform/pdfPrinter';

/** Keyed by file name, which serves as the URI. */
const cacheFiles = new Map<string, File>();

function toBrowserFile({ name, mimeType, bytes }: OutputFile): File {
  return new File([new Uint8Array(bytes)], name, { type: mimeType });
}

function addCacheFile(file: File): string {
  cacheFiles.set(file.name, file);
  return file.name;
}

function downloadFile(file: File): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  }).click();
}

export function downloadCacheFile(uri: string): void {
  const file = cacheFiles.get(uri);
  if (!file) throw new Error(`No cache file has the uri ${uri}`);
  downloadFile(file);
}

async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file
    ? { name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
    : null;
}

export const browserFileSystem: FileSystem = {
  pickFile,
  writeCacheFile: async (file) => addCacheFile(toBrowserFile(file)),
  clearCache: async () => cacheFiles.clear(),
  async saveToDevice(file) {
    downloadFile(toBrowserFile(file));
    return 'saved';
  },
};

/** A page cannot write a PDF. The preview delivers the same HTML, which the browser prints to the same pages. */
export const browserPdfPrinter: PdfPrinter = {
  printToCacheFile: async (html, fileName) =>
    addCacheFile(new File([html], `${fileName}.html`, { type: 'text/html' })),
};
