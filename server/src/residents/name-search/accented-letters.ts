import { foldText } from '@foyer/core';

// İ is listed because case-insensitive collations do not equate it with i.
const EUROPEAN_LETTERS =
  'àáâãäåāăąæəçćčďđðèéêëēėęěğģħìíîïīįıİķĺļľłñńņňòóôõöøōŏőœřśşšșßţťțþùúûüūŭůűųýÿźżž';
const VIETNAMESE_LETTERS = 'ạảấầẩẫậắằẳẵặẹẻẽếềểễệĩỉịọỏốồổỗộơớờởỡợũụủưứừửữựỳỵỷỹ';
const NON_LATIN_LETTERS = 'άέήίϊόύϋώςёйїўآأإؤئ';

const ACCENTED_LETTERS = [
  ...EUROPEAN_LETTERS,
  ...VIETNAMESE_LETTERS,
  ...NON_LATIN_LETTERS,
].map(letter => ({ letter, baseLetter: foldText(letter).charAt(0) }));

/** Returns the letters whose folded form starts with `baseLetter`: ś, ş, š, ș and ß for "s". */
export function getAccentedLetters(baseLetter: string): string[] {
  return ACCENTED_LETTERS.filter(entry => entry.baseLetter === baseLetter).map(
    ({ letter }) => letter,
  );
}
