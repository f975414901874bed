import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createCacheFile } from './fileSystem';

export interface PdfPrinter {
  /** Renders `html` to A4 pages in a cache file called `fileName`, and returns its URI. */
  printToCacheFile(html: string, fileName: string): Promise<string>;
}

const A4_POINTS = { width: 595, height: 842 };

/** iOS takes its margins from this option, and Android from the @page rule in the HTML. */
const IOS_MARGIN_POINTS = { top: 42, right: 42, bottom: 42, left: 42 };

export const nativePdfPrinter: PdfPrinter = {
  async printToCacheFile(html, fileName) {
    // Without textZoom, Android scales the text by the system font size.
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGIN_POINTS, textZoom: 100 });
    const namedFile = createCacheFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
