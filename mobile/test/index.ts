export { fakeServer, refusal } from './fake-server';
export { COMPLEX, DESK_BOOKING, ME, NOW } from './fixtures';
export { launch, renderScreen } from './render';
