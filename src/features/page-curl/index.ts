export type {PageSize} from './lib/foldGeometry';
export {PageCurl} from './ui/PageCurl';
