export {cacheUser, useUserQuery} from './model/userQuery';
