export const ranking = 'select 1';
