import { testBundle } from './bundle-tests';

testBundle('android');
