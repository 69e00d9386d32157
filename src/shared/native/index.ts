export {readAppConfig} from './appConfig';
export {createNativeServices} from './createNativeServices';
export {createKeyValueStorage} from './keyValueStorage';
