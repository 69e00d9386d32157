export {expect} from '@playwright/test';

export {responders} from '../../server/test/language-service';
export {test} from './appFixtures';
export {downloadSharedFile} from './downloadSharedFile';
