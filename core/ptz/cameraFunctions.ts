import type {Preset} from '../model';

/**
 * The default names of presets that run a function, as Hikvision, Pelco and
 * cameras that follow them have them, in lower-case letters only. A whole name
 * must match, so that "Patrol car" and "Night gate" stay places.
 */
const FUNCTION_NAME = new RegExp(
  `^(${[
    '(remote|camera|dome|system)?(reboot|restart|reset)',
    '(restore|reset)?(to)?factory(defaults?|settings|reset)|restoredefaults?',
    '(auto)?flip',
    'backto(origin|initialposition)|(goto)?(panzero|zeropan)(position)?',
    '(call|start|stop|run|onetouch)?a?(auto|random|frame|tilt|pan|panorama|area|linear|fast|quick)?(patrol|pattern|scan|scanning|tour|cruise)(on|off)?',
    '(start|stop)?autopan|onetouchpark',
    '(day|night|daynight|daynightauto|autodaynight)mode(ircutfilter(in|out))?|ircutfilter(in|out)',
    '(enable|disable|start|stop|call)?(wiper|washer|heater|defog|defrost)(on|off)?',
    '(ir|light|irlight|whitelight|laser|ledlight)(on|off|auto)',
    '(startto)?(set|save|clear)(manual|left|right|scan)*limits?(stops?)?(manually)?',
    '(call|open|enter|access|exit)?(osd|main)?menu',
  ].join('|')})$`,
);

/** The numbers that those makers reserve for functions. */
const isReserved = (index: number): boolean =>
  (index >= 33 && index <= 48) || index === 90 || (index >= 92 && index <= 105);

/** Whether a preset runs a function of the camera, such as a reboot, instead of aiming it. */
export function isCameraFunction({name, index}: Preset): boolean {
  // Servers call a nameless preset "Preset 94", or just "94".
  const letters = name.toLowerCase().replace(/preset|[\s\d_.,:#/()°–-]/g, '');
  return letters === '' ? isReserved(index) : FUNCTION_NAME.test(letters);
}
