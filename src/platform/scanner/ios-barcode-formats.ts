import type { BarcodeFormat } from '@foyer/core';
import type {
  ScannedCode,
  ScannedObjectType,
} from 'react-native-vision-camera';

/** iOS has no UPC-A type: it reports UPC-A as EAN-13 with a leading zero. */
const OBJECT_TYPES: Record<BarcodeFormat, ScannedObjectType[]> = {
  'code-39': ['code-39'],
  'code-93': ['code-93'],
  'code-128': ['code-128'],
  codabar: ['codabar'],
  itf: ['interleaved-2-of-5', 'itf-14'],
  'ean-13': ['ean-13'],
  'upc-a': ['ean-13'],
  'pdf-417': ['pdf-417'],
  'qr-code': ['qr'],
  aztec: ['aztec'],
  'data-matrix': ['data-matrix'],
};

export function getObjectTypes(formats: BarcodeFormat[]): ScannedObjectType[] {
  return [...new Set(formats.flatMap(format => OBJECT_TYPES[format]))];
}

/** Returns the text that Android decodes from the same barcode with `formats` enabled. */
export function getRawValue(
  { type, value }: ScannedCode,
  formats: BarcodeFormat[],
): string | undefined {
  if (type !== 'ean-13') {
    return value;
  }
  if (formats.includes('upc-a') && value?.startsWith('0')) {
    return value.slice(1);
  }
  return formats.includes('ean-13') ? value : undefined;
}
