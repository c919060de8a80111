import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUSING_SYSTEMS } from '../housing/support/housing-system';
import { connectRoster, getLabels, searchName } from './search-fixtures';

const INPUT_FORMS = [
  ['  ORTIZ,  william', 'William/Ortiz'],
  ['wi', 'William/Ortiz'],
  ['O’Dell', "Siobhan/O'Dell"],
  ["O'Dell", 'Siobhan/O’Dell'],
  ['odell', "Siobhan/O'Dell"],
  ['o dell', "Siobhan/O'Dell"],
  ['smith jones', 'Ava/Smith-Jones'],
  ['smithjones', 'Ava/Smith-Jones'],
  ['jones', 'Ava/Smith-Jones'],
  ['delacruz', 'Ana/de la Cruz'],
  ['de la cruz', 'Ana/Delacruz'],
  ['stjohn', 'Mia/St. John'],
  ['Ji-woo Park', 'Jiwoo/Park'],
  ['Nunez', 'José/Núñez'],
  ['Núñez', 'Jose/Nunez'],
  ['Nunez', 'José/Nu\u0301n\u0303ez'],
  ['Alvarez', 'Eva/Ruiz Álvarez'],
  ['Bozic', 'Luka/Božić'],
  ['Jovanovic', 'Luka/Jovanović'],
  ['Nguyen', 'Linh/Nguyễn'],
  ['do', 'Linh/Đỗ'],
  ['Lukasz', 'Łukasz/Nowak'],
  ['Sorensen', 'Ida/Sørensen'],
  ['Weiss', 'Jonas/Weiß'],
  ['ipek yilmaz', 'İpek/Yılmaz'],
  ['федор', 'Фёдор/Иванов'],
  ['ΝΙΚΟΣ', 'Νίκος/Παππάς'],
  ['احمد', 'أحمد/حداد'],
  ['शर्मा', 'प्रिया/शर्मा'],
  ['王伟', '伟/王'],
  ['김민준', '민준/김'],
  ['山田', '太郎/山田'],
  ['Jathryn', 'Kathryn/Abara'],
  ['Akthryn', 'Kathryn/Abara'],
  ['Katrhyn', 'Kathryn/Abara'],
  ['Skathryn', 'Kathryn/Abara'],
  ['rtiz', 'William/Ortiz'],
  ['Mzrtinez', 'Eva/Ruiz Martínez'],
  ['Bill Ortiz', 'William/Ortiz', 'bill:william'],
  ['Pepe', 'José/Núñez', 'pepe:josé'],
  ['Pepe', 'Jose/Nunez', 'pepe:josé'],
  ['Chema', 'José María/Vega', 'chema:josé-maría'],
  ['Li', 'Mina/Lee', 'li:lee:surname'],
];

for (const system of HOUSING_SYSTEMS) {
  describe(`name search on ${system.name}: input forms`, () => {
    for (const [query, label, ...variants] of INPUT_FORMS) {
      test(`"${query}" finds ${label} with one candidate request`, async t => {
        const adapter = await connectRoster(t, system, ['Zed/Quux', label]);
        const { mock } = t.mock.method(adapter, 'findNameCandidates');

        const { residents } = await searchName(adapter, query, ...variants);

        assert.deepEqual(getLabels(residents), [label]);
        assert.equal(mock.callCount(), 1);
      });
    }
  });
}
