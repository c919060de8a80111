import type { BarcodeFormat } from '@foyer/core';
import {
  prepareZXingModule,
  readBarcodes,
  type ReadInputBarcodeFormat,
} from 'zxing-wasm/reader';

const ZXING_FORMATS: Record<BarcodeFormat, ReadInputBarcodeFormat> = {
  'code-39': 'Code39',
  'code-93': 'Code93',
  'code-128': 'Code128',
  codabar: 'Codabar',
  itf: 'ITF',
  'ean-13': 'EAN13',
  'upc-a': 'UPCA',
  'pdf-417': 'PDF417',
  'qr-code': 'QRCode',
  aztec: 'Aztec',
  'data-matrix': 'DataMatrix',
};

// The default location is a CDN. Loading at start lets a first scan work offline.
void prepareZXingModule({
  overrides: { locateFile: (fileName: string) => `/preview/${fileName}` },
  fireImmediately: true,
});

type FrameSource = HTMLImageElement | HTMLVideoElement;

/** Returns undefined until `source` has loaded. */
function captureFrame(source: FrameSource): ImageData | undefined {
  const [width, height] =
    source instanceof HTMLVideoElement
      ? [source.videoWidth, source.videoHeight]
      : [source.naturalWidth, source.naturalHeight];
  if (width === 0) {
    return undefined;
  }
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context?.drawImage(source, 0, 0, width, height);
  return context?.getImageData(0, 0, width, height);
}

/** Returns the text of every barcode in the current frame of `source`. */
export async function decodeBarcodes(
  source: FrameSource,
  formats: BarcodeFormat[],
): Promise<string[]> {
  const frame = captureFrame(source);
  if (!frame) {
    return [];
  }
  const results = await readBarcodes(frame, {
    formats: formats.map(format => ZXING_FORMATS[format]),
  });
  return results.map(result => result.text);
}
