import { searchResidents } from '../../src/residents/name-search/search-residents';
import { campus, connectAdapter } from '../housing/support/housing-system';

/** Serves one resident for each of `labels`: "First/Last" or "First/Last/Status". */
export function connectRoster(testContext, system, labels) {
  const [{ bookings }] = campus.residents;
  const residents = labels.map((label, index) => {
    const [firstName, lastName, status = 'Current'] = label.split('/');
    const entryId = String(index + 1);
    return {
      entryId,
      studentNumber: entryId,
      firstName,
      lastName,
      status,
      bookings,
    };
  });
  const listener = system.createSimulator({
    campus: { ...campus, residents },
  });
  return connectAdapter(testContext, system, { listener });
}

export function searchName(adapter, name, ...variants) {
  return searchResidents(adapter, { name, variants, limit: 50 });
}

export function getLabels(residents) {
  return residents.map(({ firstName, lastName }) => `${firstName}/${lastName}`);
}
