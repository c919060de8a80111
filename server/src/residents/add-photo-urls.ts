import type { HousingResident } from '../housing/housing-adapter';

/** Replaces `hasPhoto` with a `photoUrl` on this backend. */
export function addPhotoUrls<Item extends HousingResident>(
  residents: Item[],
  publicUrl: string,
) {
  return residents.map(({ hasPhoto, ...resident }) => ({
    ...resident,
    photoUrl: hasPhoto
      ? `${publicUrl}/photos/${encodeURIComponent(resident.entryId)}`
      : undefined,
  }));
}
