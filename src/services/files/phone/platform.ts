import { Platform } from 'react-native';

import { androidFiles } from './android-files';
import { iosFiles } from './ios-files';

export const userFiles = Platform.OS === 'ios' ? iosFiles : androidFiles;
