export { createAccount, findAccount, listActingStaff, selectUsers } from './account';
export { dropCodes, storeCode } from './codes';
export { forgetAccountOf } from './forgetting';
export { restoreOwnerAccess } from './owner-access';
export { hashPassword } from './passwords';
export { profileChanged, replacePhoto } from './profile';
export { accountsFeature } from './routes';
export { setupCodeOf } from './set-up';
