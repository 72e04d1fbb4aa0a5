import { testBundle } from './bundle-tests';

testBundle('ios');
