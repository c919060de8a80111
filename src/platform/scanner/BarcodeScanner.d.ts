import type { ComponentType } from 'react';
import type { BarcodeScannerProps } from '../app-dependencies';

/** Declares the `.ios.tsx` and `.android.tsx` pair, which TypeScript does not resolve. */
export declare const BarcodeScanner: ComponentType<BarcodeScannerProps>;
