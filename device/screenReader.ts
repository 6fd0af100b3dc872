import {AccessibilityInfo} from 'react-native';
import {Observable, type Readable} from '../core/observable';

const running = new Observable(false);
const onChange = (enabled: boolean): void => running.set(enabled);
AccessibilityInfo.addEventListener('screenReaderChanged', onChange);
AccessibilityInfo.isScreenReaderEnabled().then(onChange);

/** Whether TalkBack or VoiceOver is on. */
export const screenReader: Readable<boolean> = running;
