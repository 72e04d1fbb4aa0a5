import type { HeaderCard } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import type { Placement } from '@/imaging/basics/placement';
import type { Calibration, DarkFit } from '@/imaging/calibration/calibration';
import type { CombineMethod } from '@/imaging/combine/method';

export interface Light {
  /** In the reference's units and row order. A mosaic's colours go by its own pattern. */
  frame: Frame;
  placement: Placement;
  /** The same object for all the lights of one group. */
  calibration: Calibration;
  darkFit: DarkFit;
}

export interface LightsRequest {
  /** All of one size, and all mosaics or none. The first is the reference. */
  lights: Light[];
  method: CombineMethod;
  kappa: number;
  cards: HeaderCard[];
  /** Leaves a mosaic as it is, which suits only lights that have not moved. */
  keepMosaic?: boolean;
  /** Lets a test cut a small frame into many tiles. */
  tileSide?: number;
}

/** One calibrated light's sky and noise, one for each channel of the stack. */
export interface SkyLevels {
  levels: number[];
  noise: number[];
}
