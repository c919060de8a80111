import { sortByName } from '@foyer/core';

function createItems(nameList) {
  return nameList.split(', ').map(name => ({ name }));
}

test.each([
  ['10A, 2, 10', '2, 10, 10A'],
  ['B-10, B-9, A-100', 'A-100, B-9, B-10'],
  ['010, 9, 0100', '9, 010, 0100'],
  ['Oak, de Witt, Birch', 'Birch, de Witt, Oak'],
  ['Ezra, Elm, Élan', 'Élan, Elm, Ezra'],
])('sorts %s as %s', (nameList, expected) => {
  expect(sortByName(createItems(nameList))).toEqual(createItems(expected));
});

test('does not mutate its input', () => {
  const items = createItems('10, 2');

  sortByName(items);

  expect(items).toEqual(createItems('10, 2'));
});
