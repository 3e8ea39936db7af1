import crypto from 'node:crypto';

export const newToken = () => crypto.randomBytes(32).toString('base64url');

// Only hashes are stored, so a copy of the database signs nobody in.
export const hashToken = token => crypto.hash('sha256', token, 'hex');
