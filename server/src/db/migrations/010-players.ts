export const players = `
select;
`;
