import { foldText } from '../../src';

test.each([
  ['Núñez', 'nunez'],
  ['Nu\u0301n\u0303ez', 'nunez'],
  ['Nguyễn Đỗ', 'nguyen do'],
  ['Łukasz Sørensen', 'lukasz sorensen'],
  ['İpek Yılmaz', 'ipek yilmaz'],
  ['Weiß Þór Kjær', 'weiss thor kjaer'],
  ["O'Dell O’Dell O´Dell Kaʻiulani", 'odell odell odell kaiulani'],
  ['  SMITH–Jones,\u00a0Jr. ', 'smith jones jr'],
  ['Or\u00adtiz\u200b', 'ortiz'],
  ['Ｏｒｔｉｚ', 'ortiz'],
  ['Room 10-A', 'room 10 a'],
  ['Фёдор', 'федор'],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['أَحْمَد', 'احمد'],
  ['김민준', '김민준'],
  ['ごとう', 'ごとう'],
  ['प्रिया', 'प्रिया'],
  ['%_🙂', ''],
])('folds %p to %p', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
