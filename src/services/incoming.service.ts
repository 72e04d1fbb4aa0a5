export interface IncomingLink {
  url: string;
  /** The app was started by this link. */
  isLaunch: boolean;
}

const waiting: IncomingLink[] = [];
let listener: ((link: IncomingLink) => void) | null = null;

/** On a cold start the link comes before the records are loaded, and waits. */
export const announceLink = (link: IncomingLink): void => {
  if (listener) listener(link);
  else waiting.push(link);
};

export const listenForLinks = (
  onLink: (link: IncomingLink) => void,
): (() => void) => {
  listener = onLink;
  waiting.splice(0).forEach(onLink);
  return () => {
    listener = null;
  };
};
