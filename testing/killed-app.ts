import AsyncStorage from '@react-native-async-storage/async-storage';
import { files } from '@testing/memory-files';

import { launch } from '@/actions/launch';
import { usePlan } from '@/stores/build-all.store';
import { useJobs } from '@/stores/jobs.store';
import { flushRecords } from '@/stores/record-storage';

/** Starts again from what storage and the disk held when `snapshot` was taken. */
export const snapshot = async () => {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const disk = new Map(files.disk);
  return async () => {
    await flushRecords();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(rows);
    files.disk = disk;
    files.relaunch();
    useJobs.setState(useJobs.getInitialState());
    usePlan.setState(usePlan.getInitialState());
    await launch();
  };
};
