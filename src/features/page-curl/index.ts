export type {PageSize} from './lib/foldGeometry';
export {PageCurl} from './ui/PageCurl';
export {PAGE_EDGE_WIDTH} from './ui/PageEdgeButton';
