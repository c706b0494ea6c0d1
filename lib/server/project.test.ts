import { projectProblem } from './project';

const url = 'http://127.0.0.1:54321';
const jwt = (role) =>
  `eyJhbGciOiJIUzI1NiJ9.${Buffer.from(JSON.stringify({ iss: 'a?>', role })).toString('base64url')}.x`;

test.each(['sb_publishable_abc', jwt('anon')])('the public key %s is accepted', (key) => {
  expect(projectProblem({ url, key })).toBeNull();
});

test.each([
  [{ url: '', key: '' }, 'Set both'],
  [{ url, key: '' }, 'Set both'],
  [{ url: 'example.supabase.co', key: 'sb_publishable_abc' }, 'must be a web address'],
  [{ url, key: 'sb_secret_abc' }, 'is a secret key'],
  [{ url, key: jwt('service_role') }, 'is a secret key'],
])('%j is refused', (project, words) => {
  expect(projectProblem(project)).toContain(words);
});
