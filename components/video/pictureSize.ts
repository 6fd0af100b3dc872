import {createContext} from 'react';
import type {Size} from '../../core/tiling';

/** A video or a still tells its size in pixels here, so that the zoom round it knows its shape. */
export const PictureSizeContext = createContext<(size: Size) => void>(() => {});
