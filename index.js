import {createApp} from './store/createApp';
import {launch} from './views/launch';

launch(createApp());
