import { Phone } from '@testing/phone/phone';
import { Platform } from 'react-native';

/** Picks more files than Android has grants for. Gives the advice that follows, if any. */
const adviceAfterPick = async (phone, folder) => {
  const paths = Array.from({ length: 600 }, (_, n) =>
    `${folder}/${n}.fits`.replace(/^\//, ''),
  );
  paths.forEach((path) => phone.put(path, Uint8Array.of(1)));
  phone.queuePick(...paths);
  let advice;
  require('@/stores/question.store').useQuestion.subscribe(({ question }) => {
    advice ??= question.message.key;
    question?.answer(null);
  });
  await require('../sources').pickFrames();
  return advice;
};

if (Platform.OS === 'ios') {
  test('a large pick needs no advice', async () => {
    expect(await adviceAfterPick(new Phone(), 'Download')).toBeUndefined();
  });
} else {
  test.each([
    [30, 'Download', false],
    [30, '', false],
    [30, 'Download/M 27', true],
    [30, 'Astro', true],
    [29, 'Download', true],
  ])(
    'on API %i, a large pick in "%s" is advised to take the folder only if Android grants it',
    async (apiLevel, folder, isGranted) => {
      const phone = new Phone({ apiLevel });
      expect(await adviceAfterPick(phone, folder)).toBe(
        isGranted ? 'files.fleeting.message' : 'files.fleeting.moveFirst',
      );
      phone.queueFolderPick(folder);
      expect((await phone.files.pickFolder()) !== null).toBe(isGranted);
    },
  );
}
