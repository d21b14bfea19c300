export const members = `
select;
`;
