import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens are random, so a fast hash is enough to make a stolen database useless. */
export const hashToken = (token) => hash('sha256', token, 'base64url');
