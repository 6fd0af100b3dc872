import {Observable, type Readable} from '../core/observable';

/** A browser does not tell, and react-native-web always answers that one is on. */
export const screenReader: Readable<boolean> = new Observable(false);
