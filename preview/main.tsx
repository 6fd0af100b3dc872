import {createRoot} from 'react-dom/client';
import {createApp} from '../store/createApp';
import {launch} from '../views/launch';
import {Navigator} from './navigation/Navigator';

// The stand-in writes its address here. Any other host leaves the placeholder.
const demoServer = document.querySelector<HTMLMetaElement>(
  'meta[name=demo-server]',
)?.content;

launch(createApp(), demoServer?.startsWith('http') ? demoServer : undefined);
createRoot(document.getElementById('device') as HTMLElement).render(
  <Navigator />,
);

// A browser makes a fling of any quick drag, even one that scrolls nothing, and
// swallows the next tap to end it.
addEventListener(
  'touchmove',
  event => {
    if (
      event.cancelable &&
      (event.target as Element).closest('[style*="touch-action: none"]')
    ) {
      event.preventDefault();
    }
  },
  {passive: false},
);
