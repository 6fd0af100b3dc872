import {createContext} from 'react';
import type {Size} from '../../core/tiling';

export const ignoreSize = (_size: Size): void => {};

/** A video or a still tells its size in pixels here, so that the zoom round it knows its shape. */
export const PictureSizeContext = createContext(ignoreSize);
