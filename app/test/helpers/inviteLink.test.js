import { appInviteLink, readInviteLink } from '../../src/helpers/inviteLink';

const invite = {
  server: 'https://service.example.com:8443',
  token: 'a-b_c',
  email: 'a+b@example.com',
};

test('a link is found inside a pasted message', () => {
  const link = `${invite.server}/app/invite?token=a-b_c&email=a%2Bb%40example.com`;
  expect(readInviteLink(`Hello,\nopen <${link}> this week`)).toEqual(invite);
});

test('the app’s own link carries the same invite', () => {
  expect(readInviteLink(appInviteLink(invite))).toEqual(invite);
});

test.each(['', 'hello', 'https://service.example.com/app/', 'boilerservice://invite?token=a'])(
  '%j is not an invite',
  (text) => expect(readInviteLink(text)).toBeNull(),
);
