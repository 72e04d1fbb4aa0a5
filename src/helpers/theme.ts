import colours from './colours.json';

/** Tailwind's colours, for what takes no class name: icons, Skia and SVG. */
export { colours };

/** The colour of text or an icon. */
export type Tone = 'ink' | 'dim' | 'good' | 'warn' | 'bad';

/** The colour of a button. */
export type Fill = 'go' | 'stop' | 'raised';

export const FILL_CLASS: Record<Fill, string> = {
  go: 'bg-go',
  stop: 'bg-stop',
  raised: 'bg-raised',
};
