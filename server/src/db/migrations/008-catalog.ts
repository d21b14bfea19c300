export const catalog = `
select;
`;
