export const TEST_PASSWORD = 'fourmost-demo';

export const TEST_LOGINS = {
  owner: { email: 'owner@example.com', displayName: 'Clara Diaz' },
  editor: { email: 'editor@example.com', displayName: 'Amir Bashir' },
  viewer: { email: 'viewer@example.com', displayName: 'Grace Holm' },
};
