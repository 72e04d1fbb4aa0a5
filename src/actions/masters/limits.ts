/** When one master makes another needless. All by judgement. */
export const SUPERSEDING = {
  /** Times the frames from which a master is clearly cleaner: by a fifth of its noise. */
  moreFrames: 1.5,
  /** Hours by which a bias or a dark has to be later, to be of another night. */
  laterHours: 24,
  /** Hours within which two flats were shot in one go. Dust may move, or the camera turn, later the same night. */
  sameFlatsHours: 1,
  /** °C between two masters of one set point. */
  temperatureC: 1,
  /** Share by which a camera's timing of one exposure varies. */
  exposure: 0.01,
} as const;
