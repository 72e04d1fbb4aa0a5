interface NamedFile {
  id: string;
  displayName: string;
  folder: string | null;
  info: { dateObs: string | null };
}

/** What tells a file from the others of its name; null if it has none. */
export type TellApart = (file: NamedFile) => string | null;

const lastNames = ({ folder }: NamedFile, count: number): string | null =>
  folder && folder.split('/').slice(-count).join('/');

/** From the nearest folder up, then the time of capture. */
const waysToTell = ({
  folder,
}: NamedFile): ((file: NamedFile) => string | null)[] => [
  ...(folder?.split('/') ?? []).map(
    (_, n) => (file: NamedFile) => lastNames(file, n + 1),
  ),
  ({ info }) => info.dateObs?.slice(0, 19).replace('T', ' ') ?? null,
];

/** Capture programs start each folder at frame 1. Undated copies that were picked singly get a number. */
export const tellApartAmong =
  (filesNamed: (name: string) => NamedFile[]): TellApart =>
  (file) => {
    const named = filesNamed(file.displayName);
    const others = named.filter(({ id }) => id !== file.id);
    if (others.length === 0) return null;
    for (const tell of waysToTell(file)) {
      const mark = tell(file);
      if (mark && others.every((other) => tell(other) !== mark)) return mark;
    }
    return `#${named.filter(({ id }) => id <= file.id).length}`;
  };

export const tellApartIn = (files: readonly NamedFile[]): TellApart => {
  const byName = new Map<string, NamedFile[]>();
  for (const file of files) {
    const named = byName.get(file.displayName);
    if (named) named.push(file);
    else byName.set(file.displayName, [file]);
  }
  return tellApartAmong((name) => byName.get(name) ?? []);
};

/** For screen readers, and wherever there is one line for both. */
export const nameWith = (name: string, mark: string | null): string =>
  mark ? `${name} (${mark})` : name;
