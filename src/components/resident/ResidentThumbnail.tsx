import { getDisplayName, type Resident } from '@foyer/core';
import { useDependencies } from '../../hooks/use-dependencies';
import { useResidentPhoto } from '../../hooks/use-resident-photo';
import { Avatar, type AvatarShape } from '../images/Avatar';

interface ResidentThumbnailProps extends AvatarShape {
  resident: Resident;
}

export function ResidentThumbnail({
  resident,
  ...shape
}: ResidentThumbnailProps) {
  const { RemoteImage } = useDependencies();
  const { photo } = useResidentPhoto(resident, 'thumbnail');
  return (
    <Avatar name={getDisplayName(resident)} {...shape}>
      {/* The key prevents the previous resident's photo from showing while this one loads. */}
      {photo && <RemoteImage key={photo.url} contentFit="cover" {...photo} />}
    </Avatar>
  );
}
