export const results = `
select;
`;
