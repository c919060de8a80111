export const TEST_PASSWORD = 'foyer-dev';

export interface TestLogin {
  username: 'director' | 'assistant' | 'desk' | 'unauthorized';
  displayName: string;
  /** The identity provider's `groups` claim. */
  groups: string[];
  description: string;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    username: 'director',
    displayName: 'Maya Chen',
    groups: ['hall-directors'],
    description: 'All fields',
  },
  {
    username: 'assistant',
    displayName: 'Jordan Okafor',
    groups: ['resident-assistants'],
    description: 'No date of birth',
  },
  {
    username: 'desk',
    displayName: 'Sam Lindqvist',
    groups: ['front-desk'],
    description: 'No date of birth or photo; some residents are denied',
  },
  {
    username: 'unauthorized',
    displayName: 'Riley Novak',
    groups: [],
    description: 'No access to resident lookup',
  },
];
