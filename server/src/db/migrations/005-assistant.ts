export const assistant = 'select 1';
