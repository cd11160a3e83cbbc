export * from './builders';
export {createTestEnvironment} from './environment';
export {failToConnect, neverRespond, respondWithError} from './FakeApi';
export {createFakeServices} from './fakeServices';
export {FakeWebSocket} from './FakeWebSocket';
export {renderScreen} from './renderScreen';
