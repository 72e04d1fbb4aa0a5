// What file managers add to a copy's name.
const COPY_MARK = /cop(y|ie|ia)|kopie|副本|拷贝|\(\d+\)/i;

const stemOf = (name: string): string => name.replace(/^.*\/|\.\w+$/g, '');

const isNamedAsCopy = (stem: string, of: string): boolean =>
  (stem !== of && stem.includes(of)) ||
  (COPY_MARK.test(stem) && !COPY_MARK.test(of));

/**
 * For each file, the name of the file that it is a copy of, or null. Files with
 * one `pixelHash` hold the same pixels. The first of them is the original,
 * unless it is named as a copy: "a copy.fits" sorts before "a.fits".
 */
export const findOriginals = (
  files: readonly { name: string; pixelHash?: string | null }[],
): (string | null)[] => {
  const originals = new Map<string, (typeof files)[number]>();
  for (const file of files) {
    if (!file.pixelHash) continue;
    const earlier = originals.get(file.pixelHash);
    if (!earlier || isNamedAsCopy(stemOf(earlier.name), stemOf(file.name)))
      originals.set(file.pixelHash, file);
  }
  return files.map((file) => {
    const original = file.pixelHash ? originals.get(file.pixelHash)! : file;
    return original === file ? null : original.name;
  });
};
