import type {OutlineGlyphMapType} from '@ant-design/icons-react-native';
import IconOutline from '@ant-design/icons-react-native/es/outline';
import type {FC} from 'react';
import {chrome} from '../../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decoration only: the control round it carries the label. */
export const Icon: FC<Props> = ({name, color = chrome.white, size = 20}) => (
  <IconOutline
    name={name}
    color={color}
    size={size}
    allowFontScaling={false}
    aria-hidden
  />
);
