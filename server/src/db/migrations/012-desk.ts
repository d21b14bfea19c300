export const desk = `
select;
`;
