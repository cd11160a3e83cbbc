// `renderApp` is not exported here, because importing it loads every screen.
export * from './builders';
export {createTestEnvironment} from './environment';
export {failToConnect, neverRespond, respondWithError} from './FakeApi';
export {createFakeServices, createMemoryStorage} from './fakeServices';
export {FakeWebSocket} from './FakeWebSocket';
export {renderScreen} from './renderScreen';
