export * from './cameraProtocol';
export * from './selectCamera';
export * from './setupCode';
