import { serverOrigin } from '../../src/utils/serverAddress';

const refusalOf = (typed) => {
  try {
    return serverOrigin(typed);
  } catch (error) {
    return error.fields.server.code;
  }
};

describe('a release build', () => {
  beforeAll(() => (global.__DEV__ = false));
  afterAll(() => (global.__DEV__ = true));

  test.each([
    [' Service.Example.com ', 'https://service.example.com'],
    ['https://service.example.com:8443/app/invite?token=x', 'https://service.example.com:8443'],
    ['http://localhost:8080/', 'http://localhost:8080'],
    ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
    ['http://[::1]:8080', 'http://[::1]:8080'],
  ])('reads %s', (typed, origin) => expect(serverOrigin(typed)).toBe(origin));

  test.each([
    ['http://service.example.com', 'insecure_server'],
    ['http://localhost.example.com', 'insecure_server'],
    ['http://localhost@example.com', 'insecure_server'],
    ['ftp://service.example.com', 'not_a_server_address'],
    ['two words', 'not_a_server_address'],
    ['', 'not_a_server_address'],
  ])('refuses %s', (typed, code) => expect(refusalOf(typed)).toBe(code));
});

test('a development build may use plain HTTP, to try the demo', () => {
  expect(serverOrigin('http://demo.example.com:8080')).toBe('http://demo.example.com:8080');
});
