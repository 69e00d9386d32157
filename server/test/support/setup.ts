import {afterAll, beforeEach} from 'vitest';
import {clearTestDatabase, dropTestDatabase} from './test-database.ts';

beforeEach(clearTestDatabase);
afterAll(dropTestDatabase);
