import {DOMParser, onWarningStopParsing, type Element} from '@xmldom/xmldom';
import {readText} from './project';

/** Throws, naming the file, unless it is well formed. */
export function readXml(file: string) {
  try {
    return new DOMParser({onError: onWarningStopParsing}).parseFromString(
      readText(file),
      'text/xml',
    );
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`);
  }
}

export const readElements = (file: string, tag: string) => [
  ...readXml(file).getElementsByTagName(tag),
];

export const attributeOf = (elements: Element[], name: string) =>
  elements.map(element => element.getAttribute(name));
