export const money = `
select;
`;
