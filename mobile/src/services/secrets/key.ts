export const WEB_SECRET_KEY = 'session-tokens';
