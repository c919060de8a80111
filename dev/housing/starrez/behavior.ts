/** Undocumented StarRez behavior, which may differ between tenants. */
export interface StarRezBehavior {
  /** The response when a select includes a field that the user may not read. */
  unreadableField:
    'omitted' | 'empty' | 'masked' | 'badRequest' | 'forbidden' | 'returned';
  invalidToken: 'unauthorized' | 'forbidden' | 'redirect';
  /** The response to a valid token under another user's name. */
  mismatchedUsername: 'rejected' | 'accepted';
  /** The response to a lookup of a resident outside the user's categories. */
  restrictedRow: 'forbidden' | 'filtered';
  nullDate: 'empty' | 'null' | 'absent' | 'sentinel';
  /** The treatment of `_fields` in an XML body. */
  fieldsOption: 'honored' | 'ignored';
  missingPhoto: 'notFound' | 'empty';
}

export const DEFAULT_BEHAVIOR: StarRezBehavior = {
  unreadableField: 'omitted',
  invalidToken: 'unauthorized',
  mismatchedUsername: 'rejected',
  restrictedRow: 'forbidden',
  nullDate: 'empty',
  fieldsOption: 'honored',
  missingPhoto: 'notFound',
};
