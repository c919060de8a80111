export { foldText, isUnspacedScript, type NameWord } from './fold-text';
export { compareTiers, MIN_FUZZY_NAME_LENGTH } from './match-name';
export * from './name-query';
export * from './rank-residents';
export * from './similar-residents';
export * from './suggestions';
