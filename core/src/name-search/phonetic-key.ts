/** Applied in order. Each merges spellings that vary between languages and romanizations. */
const SPELLING_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/x/g, 'ks'],
  [/s?ch(?![lr])|[cs]z|sh/g, 'x'],
  [/c(?=[eiy])|t[sz]|z/g, 's'],
  [/qu?|c/g, 'k'],
  [/d?j|g(?=e)/g, 'j'],
  [/w/g, 'v'],
  [/(.)h/g, '$1'],
  [/(?:ie|ey)$|ee|y/g, 'i'],
  [/oo|ou/g, 'u'],
  [/(.)\1+/g, '$1'],
];

const DIMINUTIVE_ENDING =
  /^(.{3,}?)(?:s?it[ao]|s?in[ao]|[eiu]x?ka|[ei]k|k[aeo]|t?je|et[ae]|[aeiou]+s?|s)$/;

/** Reduces the folded name `text` to its approximate sound: Yousef and Yussef give "iusef". */
export function createPhoneticKey(text: string): string {
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    text,
  );
}

/** Removes a diminutive ending from `phoneticKey`: -ie, -ito, -inha, -ushka, -ek, -tje. */
export function getStem(phoneticKey: string): string {
  return phoneticKey.replace(DIMINUTIVE_ENDING, '$1');
}

/** Keeps an initial vowel. Romanizations differ most in the later ones. */
export function removeVowels(phoneticKey: string): string {
  return phoneticKey.replace(/(?!^)[aeiou]/g, '');
}
