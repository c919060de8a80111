/** A staff member, as the identity provider describes them. */
export interface Identity {
  subject: string;
  username: string;
  displayName: string;
  groups: string[];
}

export interface User extends Identity {
  id: string;
}

/** What the housing system accepts: an OpenID Connect access token or a linked token. */
export interface HousingCredential {
  token: string;
  refreshToken?: string;
  /** Epoch milliseconds. */
  expiresAt?: number;
}
