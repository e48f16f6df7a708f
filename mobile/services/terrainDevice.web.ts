export { browserDevice as terrainDevice } from '@sugarhouse/client/terrain/browserDevice';
