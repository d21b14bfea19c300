export const events = 'select 1';
