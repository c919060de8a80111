export const FIRST_PAGE = { offset: 0, limit: 50 };

export function createCondition(operator, value, field = 'lastName') {
  return { field, operator, value };
}
