export {
  foldName,
  foldText,
  isUnspacedScript,
  type NameWord,
} from './fold-text';
export { compareTiers } from './match-name';
export { MIN_FUZZY_NAME_LENGTH } from './match-token';
export * from './name-query';
export * from './rank-residents';
export * from './similar-residents';
export * from './suggestions';
