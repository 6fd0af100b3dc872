import type {FC} from 'react';
import {buildSettings} from '../buildSettings';
import {useText} from '../helpers/text';
import {Paragraph} from './forms/Group';
import {messages} from './messages';

export const SupportContact: FC = () => {
  const say = useText(messages);
  const contact = buildSettings.supportContact.trim();
  return contact ? <Paragraph>{say('support', {contact})}</Paragraph> : null;
};
