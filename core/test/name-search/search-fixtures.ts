import { parseNameQuery } from '../../src';

/** `label` is "First/Last" or "First/Last/Preferred". */
export function createResident(label, status = 'Current') {
  const [firstName, lastName, preferredName] = label.split('/');
  return { label, firstName, lastName, preferredName, status };
}

export function createResidents(...labels) {
  return labels.map(label => createResident(label));
}

export function createTokens(name, ...variants) {
  return parseNameQuery({ name, variants });
}
