export { fakeServer, refusal } from './fake-server';
export { COMPLEX, ME, NOW } from './fixtures';
export { launch, renderScreen } from './render';
