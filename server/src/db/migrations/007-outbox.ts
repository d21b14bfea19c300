export const outbox = `
select;
`;
