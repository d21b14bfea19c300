export const deskMessages = `
select;
`;
