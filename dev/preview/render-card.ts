import bwipJs from 'bwip-js/node';
import { DEV_INSTITUTIONS, type InstitutionId } from '../institutions';
import { renderPortrait } from '../seed/portrait';
import type { Cardholder } from './sample-cards';
import { templates } from './templates';

/** Returns the bwip-js symbology and the text that each campus prints on its cards. */
export function getBarcode(
  institutionId: InstitutionId,
  { studentNumber, cardNumber }: Cardholder,
) {
  return {
    alder: { bcid: 'code39', text: `A${studentNumber}` },
    lakemont: { bcid: 'code128', text: `L${studentNumber}` },
    northgate: { bcid: 'rationalizedCodabar', text: `A${cardNumber}B` },
  }[institutionId];
}

/** Returns the student ID card of `cardholder` as SVG. */
export async function renderCard(
  institutionId: InstitutionId,
  cardholder: Cardholder,
): Promise<string> {
  const barcode = getBarcode(institutionId, cardholder);
  const barsSvg = bwipJs
    .toSVG(barcode)
    .replace('<svg ', '<svg preserveAspectRatio="none" ');
  const portrait = await renderPortrait(cardholder, 'thumbnail');
  return templates.render('card', {
    institution: DEV_INSTITUTIONS[institutionId],
    cardholder,
    barcodeText: barcode.text,
    barsSvg,
    portraitBase64: portrait?.toString('base64'),
  });
}
