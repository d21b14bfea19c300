export const routes = require.context('../../../app/(app)', true, /^\.\/(\(tabs\)\/)?admin[./]/);
