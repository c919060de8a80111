import type { Resident } from '../schemas/resident';

function joinNames(...names: (string | undefined)[]): string | undefined {
  return names.filter(Boolean).join(' ') || undefined;
}

/** Returns undefined when the name fields are withheld. */
export function getLegalName({
  firstName,
  lastName,
}: Resident): string | undefined {
  return joinNames(firstName, lastName);
}

/** Preferred name and last name. Returns undefined when the name fields are withheld. */
export function getDisplayName({
  firstName,
  preferredName,
  lastName,
}: Resident): string | undefined {
  // Students often enter their full name in the preferred-name field.
  if (lastName && preferredName?.endsWith(` ${lastName}`)) {
    return preferredName;
  }
  return joinNames(preferredName || firstName, lastName);
}
