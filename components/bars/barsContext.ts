import {createContext, useContext} from 'react';

export interface Covered {
  top: number;
  bottom: number;
}

interface Bars {
  hidden: boolean;
  /** Shows the bars, or hides them if they lie over the content. */
  toggle(): void;
  /** How many dp of the screen's content the bars and a notice lie over now. */
  covered: Covered;
}

export const UNCOVERED: Covered = {top: 0, bottom: 0};

export const BarsContext = createContext<Bars>({
  hidden: false,
  toggle() {},
  covered: UNCOVERED,
});

export const useBars = (): Bars => useContext(BarsContext);
