export { fakeServer, refusal } from './fake-server';
export * from './fixtures';
export { launch, renderScreen } from './render';
