const APP_SCHEME = 'boilerservice:';

/** The `server`, `token` and `email` of an invite link found in pasted text, or else null. */
export const readInviteLink = (text) => {
  const [address] = /(https?|boilerservice):\/\/[^\s<>"]+/i.exec(text) ?? [];
  if (!address || !URL.canParse(address)) return null;
  const { protocol, origin, searchParams } = new URL(address);
  const server = protocol === APP_SCHEME ? searchParams.get('server') : origin;
  const token = searchParams.get('token');
  return server && token ? { server, token, email: searchParams.get('email') ?? undefined } : null;
};

/** The link that opens an invite in the phone app. */
export const appInviteLink = ({ server, token, email }) =>
  `${APP_SCHEME}//invite?${new URLSearchParams({ server, token, ...(email && { email }) })}`;
