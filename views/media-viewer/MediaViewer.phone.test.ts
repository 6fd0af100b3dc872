import {Image} from 'react-native';
import {whileOffline} from '../../testing/native/connection';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {
  eventually,
  front,
  openTab,
  seeControl,
  seeText,
  tap,
} from '../../testing/native/screen';

const server = setUpPhone();

test('a saved screenshot opens from its file while the device is offline', async () => {
  await signIn(server.url, 'employee');
  await tap(/^Main aisle, /);
  await seeControl('Open playback');
  await seeControl('Main aisle, Live');
  await tap('Screenshot');
  await seeText('Saved to Downloads');
  await tap('Back');

  await server.control.setFault('*', {kind: 'drop'});
  await whileOffline(async () => {
    await openTab('media');
    await tap(/^Main aisle, .*Screenshot/);
    await seeControl('Back');
    await seeText('Offline');
    await eventually(() => {
      const images = front().UNSAFE_queryAllByType(Image);
      expect(images.map(({props}) => props.source.uri).filter(Boolean)).toEqual(
        [expect.stringMatching(/^(content|file):/)],
      );
    });
  });
});
