import { createAvatar, type StyleOptions } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import type { PhotoSize } from '@foyer/core';
import { createHash } from 'node:crypto';
import sharp from 'sharp';
import type { CampusResident, Sex } from './campus';

type PortraitOptions = StyleOptions<openPeeps.Options>;

export const PIXELS_BY_SIZE: Record<PhotoSize, number> = {
  thumbnail: 192,
  full: 720,
};

const COMMON_OPTIONS: PortraitOptions = {
  backgroundColor: ['c8d8e8', 'f0dfb8', 'c9e4cf', 'ddd3ee', 'ebd5c5'],
  face: ['smile'],
  accessories: ['glasses', 'glasses2', 'glasses3', 'glasses4'],
  accessoriesProbability: 15,
  headContrastColor: ['2c1b18', '4a312c', '724133', 'a55728', 'd6b370'],
  maskProbability: 0,
};

const OPTIONS_BY_STYLE: Record<Sex, PortraitOptions> = {
  female: {
    head: [
      'bangs',
      'bun',
      'bun2',
      'long',
      'longBangs',
      'longCurly',
      'medium2',
      'mediumBangs',
      'mediumStraight',
    ],
    facialHairProbability: 0,
  },
  male: {
    head: [
      'flatTop',
      'pomp',
      'short1',
      'short2',
      'short3',
      'short4',
      'short5',
      'twists',
    ],
    facialHair: ['chin', 'goatee1'],
  },
};

/**
 * Returns a JPEG, or null for a resident without a photo.
 * The artwork is Open Peeps by Pablo Stanley (CC0).
 */
export async function renderPortrait(
  { entryId, portraitStyle }: Pick<CampusResident, 'entryId' | 'portraitStyle'>,
  size: PhotoSize,
): Promise<Buffer | null> {
  if (!portraitStyle) {
    return null;
  }
  const avatar = createAvatar(openPeeps, {
    ...COMMON_OPTIONS,
    ...OPTIONS_BY_STYLE[portraitStyle],
    // DiceBear draws similar portraits from consecutive seeds.
    seed: createHash('sha256').update(entryId).digest('hex'),
    size: PIXELS_BY_SIZE[size],
  });
  return sharp(Buffer.from(avatar.toString())).jpeg().toBuffer();
}
