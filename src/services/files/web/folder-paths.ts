// A listing makes a handle for every file, and collecting those of a few large
// listings stops a thread for half a second. So a worker lists. It is kept as
// text, since a chunk of the bundle could not be fetched offline.
const LISTER = `
  const addPaths = async (folder, prefix, paths) => {
    for await (const [name, entry] of folder.entries()) {
      if (entry.kind === 'file') paths.push(prefix + name);
      else if (!name.startsWith('.')) await addPaths(entry, prefix + name + '/', paths);
    }
    return paths;
  };
  onmessage = async ({ data: folder, ports: [reply] }) =>
    reply.postMessage(await addPaths(folder, '', []).catch((error) => error));`;

let lister: Worker | undefined;

/** Of the files at any depth, outside hidden folders. */
export const pathsIn = (folder: FileSystemDirectoryHandle): Promise<string[]> =>
  new Promise((resolve, reject) => {
    lister ??= new Worker(
      URL.createObjectURL(new Blob([LISTER], { type: 'text/javascript' })),
    );
    lister.onerror = () => {
      lister = undefined;
      reject(new Error('A Web Worker did not load'));
    };
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<string[] | Error>) => {
      port1.close();
      if (Array.isArray(data)) resolve(data);
      else reject(data);
    };
    lister.postMessage(folder, [port2]);
  });

export const handleAt = async (
  folder: FileSystemDirectoryHandle,
  path: string,
): Promise<FileSystemFileHandle> => {
  const names = path.split('/');
  let parent = folder;
  for (const name of names.slice(0, -1))
    parent = await parent.getDirectoryHandle(name);
  return parent.getFileHandle(names.at(-1)!);
};
