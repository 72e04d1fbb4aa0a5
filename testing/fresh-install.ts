import AsyncStorage from '@react-native-async-storage/async-storage';
import { files } from '@testing/memory-files';

import { usePlan } from '@/stores/build-all.store';
import { useJobs } from '@/stores/jobs.store';
import { useLibrary } from '@/stores/library.store';
import { useBuilder } from '@/stores/master-builder.store';
import { clearNotice } from '@/stores/notice.store';
import { flushRecords } from '@/stores/record-storage';

/** Call it in `beforeEach`. The test file mocks the file service with `@testing/memory-files`. */
export const freshInstall = async () => {
  await flushRecords();
  await AsyncStorage.clear();
  files.reset();
  clearNotice();
  useBuilder.setState(useBuilder.getInitialState());
  useJobs.setState(useJobs.getInitialState());
  usePlan.setState(usePlan.getInitialState());
  useLibrary.setState(useLibrary.getInitialState());
};
